import { StyleSheet } from 'react-native';
import { Txt } from './Txt';

/** An address as a title: the street, with its town in small type below. */
export function Address({ children }: { children: string }) {
  const [street, ...town] = children.split(', ');
  if (town.length === 0) return children;
  return (
    <>
      {street}
      <Txt kind="small" muted style={styles.town}>{`,\n${town.join(', ')}`}</Txt>
    </>
  );
}

const styles = StyleSheet.create({ town: { fontWeight: '400' } });
