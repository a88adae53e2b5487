import { readableOn } from '@dormer/domain';
import { StyleSheet, View } from 'react-native';
import { useMembership } from '../../hooks/useMembership';
import { lightTheme, radius, space, TOUCH_TARGET } from '../../styles/theme';
import { themedStyles } from '../../styles/themedStyles';
import { Icon } from '../common/Icon';
import { Inline, Stack } from '../common/Stack';
import { Touchable } from '../common/Touchable';
import { Txt } from '../common/Txt';
import { FieldNote, type FieldProps } from '../form/field';
import { AnyColor } from './AnyColor';
import { BRAND_SWATCHES } from './brandSwatches';

const ON_BRAND = lightTheme.palette.onFill;

export function BrandColorField({ label, value, onChange, ...note }: FieldProps<string>) {
  const styles = useStyles();
  const { company } = useMembership();
  const color = (value ?? company.brandColor).toUpperCase();
  return (
    <Stack>
      <View style={[styles.preview, { backgroundColor: readableOn(ON_BRAND, color) }]}>
        <Txt kind="title" style={styles.onBrand}>
          Book a shoot
        </Txt>
        <Txt style={styles.onBrand}>{company.name}</Txt>
      </View>
      <Inline wrap gap="xs" role="radiogroup" aria-label={label}>
        {Object.entries(BRAND_SWATCHES).map(([name, swatch]) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={swatch === color}
            onPress={() => onChange(swatch)}
            style={[styles.swatch, { backgroundColor: swatch }]}
          >
            {swatch === color && <Icon name="check" size={24} color={ON_BRAND} />}
          </Touchable>
        ))}
      </Inline>
      <AnyColor value={color} onChange={onChange} />
      <FieldNote {...note} />
    </Stack>
  );
}

const useStyles = themedStyles((palette) => ({
  preview: { padding: space.md, borderRadius: radius.section },
  onBrand: { color: ON_BRAND },
  swatch: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.border,
  },
}));
