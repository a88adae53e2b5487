import type { Role } from '@dormer/domain';
import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';

/** What each screen can be opened with. Its own choices join its address through `useParam`. */
export type ParamList = {
  Pipeline: undefined;
  Job: { id: string };
  NewJob: { clientId?: string; photographerId?: string; day?: string } | undefined;
  JobForm: { id: string };
  Gallery: { id: string };
  Sources: { id: string };
  ReelWriter: { id: string; scriptId?: string };
  Briefing: undefined;
  Inbox: undefined;
  Schedule: { day?: string } | undefined;
  CalendarFeed: undefined;
  EditQueue: undefined;
  EditorDay: undefined;
  Edit: { id: string };
  Invoices: undefined;
  Invoice: { id: string };
  InvoiceForm: { id: string };
  Clients: undefined;
  Client: { id: string };
  Numbers: undefined;
  Threads: undefined;
  Thread: { threadId: string };
  Settings: undefined;
  HomeBase: undefined;
  Availability: { memberId: string };
  Company: undefined;
  PriceList: undefined;
  ServiceForm: { id?: string } | undefined;
  Team: undefined;
  OnlineBooking: undefined;
  Payments: undefined;
  Plan: undefined;
  Import: undefined;
  Export: undefined;
};

export type ScreenName = keyof ParamList;
export type ScreenProps<Name extends ScreenName> = StackScreenProps<ParamList, Name>;

export interface Screen {
  title: string;
  /** Its address under /app. */
  path: string;
  /** Where Back leads when it was opened by its address: the first of these that the role has. */
  under?: readonly ScreenName[];
  /** The default is everyone. */
  roles?: readonly Role[];
}

/** Every tab's stack holds every screen, so Back always returns to where the user came from. */
export const useGo = () => useNavigation<StackNavigationProp<ParamList>>();
