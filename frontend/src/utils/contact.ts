import { Refusal } from '@dormer/domain';
import { Linking } from 'react-native';

const open = (url: string, lacking: string) =>
  Linking.openURL(url).catch(() => {
    throw new Refusal('NO_APP', `This device has no app for ${lacking}.`);
  });

// Anything after a letter, as in "ext. 12", is not part of the number.
export const dial = (phone: string) =>
  open(`tel:${phone.replace(/(?<=\d\W*)[a-z].*|[^\d+]/gi, '')}`, 'calls');

export const writeTo = (email: string) => open(`mailto:${email}`, 'e-mail');
