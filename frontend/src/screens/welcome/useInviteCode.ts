import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

/** The code in the invite link that opened the app, if one did. */
export function useInviteCode() {
  const [code, setCode] = useState<string>();
  useEffect(() => {
    void Linking.getInitialURL().then((url) => setCode(url?.match(/[?&]invite=(\w+)/)?.[1]));
  }, []);
  return code;
}
