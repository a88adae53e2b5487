import { Linking } from 'react-native';

/** The phone's browser saves it, and carries on when the app is closed. */
export const saveFile = (url: string) => Linking.openURL(url);
