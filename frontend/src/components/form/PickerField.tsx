import { useState, type ReactNode } from 'react';
import { radius, space } from '../../styles/theme';
import { themedStyles } from '../../styles/themedStyles';
import { Icon, type IconName } from '../common/Icon';
import { OptionSheet, type Option } from '../common/OptionSheet';
import { Stack } from '../common/Stack';
import { Touchable } from '../common/Touchable';
import { Txt } from '../common/Txt';
import { FieldNote, type FieldProps } from './field';

interface Props extends Omit<FieldProps<string>, 'onChange'> {
  icon?: IconName;
  /** The sheet that the field opens. */
  children(close: () => void): ReactNode;
}

/** Looks like a text field, and opens a sheet to pick from. */
export function PickerField({
  label,
  value,
  icon = 'menu-down',
  error,
  hint,
  disabled,
  children,
}: Props) {
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  return (
    <Stack gap="xs">
      <Touchable
        aria-label={value ? `${label}: ${value}` : label}
        disabled={disabled}
        onPress={() => setOpen(true)}
        style={[styles.box, !!error && styles.invalid]}
      >
        {!!value && (
          <Txt kind="caption" muted numberOfLines={1} style={styles.label}>
            {label}
          </Txt>
        )}
        <Txt muted={!value} numberOfLines={2}>
          {value || label}
        </Txt>
        <Icon name={icon} />
      </Touchable>
      <FieldNote error={error} hint={hint} />
      {isOpen && children(() => setOpen(false))}
    </Stack>
  );
}

export function ChoiceField<T>({
  options,
  value,
  onChange,
  ...props
}: FieldProps<NoInfer<T>> & { options: Option<T>[] }) {
  return (
    <PickerField {...props} value={options.find((option) => option.value === value)?.label}>
      {(close) => (
        <OptionSheet
          title={props.label}
          options={options}
          value={value}
          onPick={onChange}
          onClose={close}
        />
      )}
    </PickerField>
  );
}

const useStyles = themedStyles((palette) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
    minHeight: 50,
    // As much room for the label as Paper's own input leaves.
    marginTop: 6,
    paddingLeft: space.md - 1,
    paddingRight: space.sm,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.field,
    borderColor: palette.border,
  },
  invalid: { borderWidth: 2, borderColor: palette.danger },
  label: {
    position: 'absolute',
    top: -9,
    left: 10,
    paddingHorizontal: 5,
    backgroundColor: palette.card,
  },
}));
