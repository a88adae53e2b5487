import { Text, type TextProps } from 'react-native';
import { usePalette, type Tone } from '../../styles/theme';
import { themedStyles } from '../../styles/themedStyles';

interface Props extends TextProps {
  kind?: 'display' | 'headline' | 'title' | 'cardTitle' | 'label' | 'body' | 'small' | 'caption';
  muted?: boolean;
  bold?: boolean;
  tone?: Tone;
}

/** Text in the type scale. */
export function Txt({ kind = 'body', muted, bold, tone, style, ...props }: Props) {
  const styles = useStyles();
  const { tones } = usePalette();
  const look = [styles.plain, styles[kind], muted && styles.muted, bold && styles.bold];
  return <Text {...props} style={[look, tone && { color: tones[tone].text }, style]} />;
}

const useStyles = themedStyles((palette) => ({
  plain: { color: palette.text, flexShrink: 1, minWidth: 0 },
  muted: { color: palette.muted },
  bold: { fontWeight: '600' },
  display: { fontSize: 28, lineHeight: 36, fontWeight: '700' },
  headline: { fontSize: 24, lineHeight: 32, fontWeight: '700' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '600' },
  cardTitle: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  label: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
}));
