import { setStringAsync } from 'expo-clipboard';
import { useToast } from './usePerform';

export function useCopy() {
  const toast = useToast();
  return async (text: string, what: string) =>
    toast((await setStringAsync(text)) ? `${what} copied` : 'That could not be copied');
}
