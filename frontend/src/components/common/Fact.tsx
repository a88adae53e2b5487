import { Dimensions } from 'react-native';
import type { Tone } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Inline } from './Stack';
import { Txt } from './Txt';

/** A line of a card, behind its icon. */
export function Fact({ icon, tone, children }: { icon: IconName; tone?: Tone; children: string }) {
  return (
    <Inline top>
      <Icon name={icon} size={18 * Dimensions.get('window').fontScale} />
      <Txt kind="small" muted tone={tone}>
        {children}
      </Txt>
    </Inline>
  );
}
