import type { Role } from '@dormer/domain';
import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';
import type { ComponentType } from 'react';

/** Each area adds its screens' parameters to this, in its own screens.ts. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface ScreenParams {}

export type ScreenName = keyof ScreenParams;
export type ParamList = Pick<ScreenParams, ScreenName>;
export type ScreenProps<Name extends ScreenName> = StackScreenProps<ParamList, Name>;

export interface Screen<Name extends ScreenName> {
  component: ComponentType<ScreenProps<Name>>;
  title: string;
  /** Its address under /app. */
  path: string;
  /** The first screen of the tab that it opens in, when it is reached by its address. */
  under?: ScreenName;
  /** The default is everyone. */
  roles?: readonly Role[];
}

export type Screens = { [Name in ScreenName]?: Screen<Name> };

/** Every tab's stack holds every screen, so Back always returns to where the user came from. */
export const useGo = () => useNavigation<StackNavigationProp<ParamList>>();
