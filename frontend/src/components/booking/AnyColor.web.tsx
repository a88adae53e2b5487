import { space, TOUCH_TARGET } from '../../styles/theme';
import { Row } from '../common/Row';
import type { AnyColorProps } from './AnyColor';

const LABEL = 'Any other colour';

/** The browser's own picker, whose eyedropper can lift a colour from a logo. */
export function AnyColor({ value, onChange }: AnyColorProps) {
  return (
    <Row
      icon="eyedropper-variant"
      title={LABEL}
      control={
        <input
          type="color"
          aria-label={LABEL}
          value={value.toLowerCase()}
          onChange={(event) => onChange(event.target.value)}
          style={well}
        />
      }
    />
  );
}

const well = { width: space.huge, height: TOUCH_TARGET, border: 0, background: 'none' };
