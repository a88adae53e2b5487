import { Linking, Platform, StyleSheet } from 'react-native';
import { Txt } from './Txt';

// It stops short of the punctuation that ends a sentence.
const WEB_ADDRESS = /(https?:\/\/\S*[^\s.,;:!?)'"”’])/;

const opening = (href: string) =>
  Platform.OS === 'web'
    ? { href, hrefAttrs: { target: '_blank', rel: 'noreferrer' } }
    : { onPress: () => void Linking.openURL(href) };

/** Someone's own words, in which web addresses can be pressed. */
export function WithLinks({ children }: { children: string }) {
  return (
    <Txt selectable>
      {children.split(WEB_ADDRESS).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Txt key={index} role="link" tone="info" style={styles.link} {...opening(part)}>
            {part}
          </Txt>
        ),
      )}
    </Txt>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
