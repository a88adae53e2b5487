import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

/** The code in the invite link that opened the app, or that reached it while it was open. */
export function useInviteCode() {
  const [code, setCode] = useState<string>();
  useEffect(() => {
    const read = (url: string | null) => setCode(url?.match(/[?&]invite=(\w+)/)?.[1]);
    void Linking.getInitialURL().then(read);
    const links = Linking.addEventListener('url', ({ url }) => read(url));
    return () => links.remove();
  }, []);
  return code;
}
