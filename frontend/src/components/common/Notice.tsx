import { StyleSheet } from 'react-native';
import { radius, space, TOUCH_TARGET, usePalette, type Tone } from '../../styles/theme';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Inline, Stack } from './Stack';
import { Txt } from './Txt';

interface Props {
  tone: Tone;
  icon?: IconName;
  action?: Action | false;
  /** Runs from edge to edge, under the header. */
  banner?: boolean;
  children: string;
}

/** A tinted message in the page. Warnings and errors are read out as they appear. */
export function Notice({ tone, icon, action, banner, children }: Props) {
  const { text, tint } = usePalette().tones[tone];
  const isAlert = tone === 'danger' || tone === 'warning';
  return (
    <Inline style={[styles.notice, !banner && styles.rounded, { backgroundColor: tint }]}>
      <Icon
        name={icon ?? (isAlert ? 'alert-circle-outline' : 'information-outline')}
        color={text}
      />
      <Stack fill style={styles.text}>
        <Txt kind="small" tone={tone} role={isAlert ? 'alert' : undefined}>
          {children}
        </Txt>
      </Stack>
      {action && <Button kind="text" {...action} />}
    </Inline>
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: TOUCH_TARGET, paddingHorizontal: space.md },
  rounded: { borderRadius: radius.field },
  text: { paddingVertical: space.sm },
});
