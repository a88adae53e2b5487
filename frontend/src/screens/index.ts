// What the first page can do without, with each screen under its route's name.
// Only navigation/later.tsx may import this.
export { OnlineBookingScreen as OnlineBooking } from './booking/OnlineBookingScreen';
export { BriefingScreen as Briefing } from './briefing/BriefingScreen';
export { InboxScreen as Inbox } from './briefing/InboxScreen';
export { ClientScreen as Client } from './clients/ClientScreen';
export { ClientsScreen as Clients } from './clients/ClientsScreen';
export { EditQueueScreen as EditQueue } from './edits/EditQueueScreen';
export { EditScreen as Edit } from './edits/EditScreen';
export { EditorDayScreen as EditorDay } from './edits/EditorDayScreen';
export { GalleryScreen as Gallery } from './gallery/GalleryScreen';
export { SourcesScreen as Sources } from './gallery/SourcesScreen';
export { InvoiceFormScreen as InvoiceForm } from './invoices/InvoiceFormScreen';
export { InvoiceScreen as Invoice } from './invoices/InvoiceScreen';
export { InvoicesScreen as Invoices } from './invoices/InvoicesScreen';
export { PaymentsScreen as Payments } from './invoices/PaymentsScreen';
// Only navigation/later.ts may import this.
export { JobFormScreen as JobForm, NewJobScreen as NewJob } from './jobs/JobFormScreen';
export { JobScreen as Job } from './jobs/JobScreen';
export { ThreadScreen as Thread } from './messages/ThreadScreen';
export { ThreadsScreen as Threads } from './messages/ThreadsScreen';
export { NumbersScreen as Numbers } from './numbers/NumbersScreen';
export { PlanScreen as Plan } from './plan/PlanScreen';
export { ReelWriterScreen as ReelWriter } from './reels/ReelWriterScreen';
export { AvailabilityScreen as Availability } from './schedule/AvailabilityScreen';
export { CalendarFeedScreen as CalendarFeed } from './schedule/CalendarFeedScreen';
export { HomeBaseScreen as HomeBase } from './schedule/HomeBaseScreen';
export { ScheduleScreen as Schedule } from './schedule/ScheduleScreen';
export { CompanyScreen as Company } from './settings/CompanyScreen';
export { PriceListScreen as PriceList } from './settings/PriceListScreen';
export { ServiceFormScreen as ServiceForm } from './settings/ServiceFormScreen';
export { SettingsHomeScreen as Settings } from './settings/SettingsHomeScreen';
export { TeamScreen as Team } from './settings/TeamScreen';
export { ExportScreen as Export } from './spreadsheets/ExportScreen';
export { ImportScreen as Import } from './spreadsheets/ImportScreen';
export { SignInScreen as SignIn } from './welcome/SignInScreen';
export { StartOrJoinScreen as StartOrJoin } from './welcome/StartOrJoinScreen';

export { PagedList } from '../components/common/PagedList';
export { CardGrip } from '../components/pipeline/CardGrip';
export { DatesSheet } from '../components/pipeline/DatesSheet';
