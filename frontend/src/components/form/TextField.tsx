import { TextInput, type TextInputProps } from 'react-native-paper';
import { radius } from '../../styles/theme';
import { themedStyles } from '../../styles/themedStyles';
import { Stack } from '../common/Stack';
import { FieldNote, type FieldProps } from './field';

const KEYBOARDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  long: { multiline: true, numberOfLines: 3 },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps
  extends
    FieldProps<string>,
    Pick<
      TextInputProps,
      | 'placeholder'
      | 'autoFocus'
      | 'autoComplete'
      | 'autoCapitalize'
      | 'inputMode'
      | 'keyboardType'
      | 'maxLength'
    > {
  kind?: keyof typeof KEYBOARDS;
  /** Shown after the value, such as "min". */
  unit?: string;
  /** Enter was pressed. */
  onSubmit?(): unknown;
}

export function TextField({
  value,
  onChange,
  error,
  hint,
  kind = 'text',
  unit,
  onSubmit,
  ...props
}: TextFieldProps) {
  const styles = useStyles();
  return (
    <Stack gap="xs">
      <TextInput
        {...KEYBOARDS[kind]}
        {...props}
        mode="outlined"
        aria-label={props.label}
        aria-invalid={!!error}
        value={value ?? ''}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        error={!!error}
        right={unit ? <TextInput.Affix text={unit} accessibilityLabel="" /> : undefined}
        style={[styles.input, kind === 'long' && styles.long]}
        outlineStyle={styles.outline}
      />
      <FieldNote error={error} hint={hint} />
    </Stack>
  );
}

const useStyles = themedStyles((palette) => ({
  input: { backgroundColor: palette.card },
  long: { minHeight: 96 },
  outline: { borderRadius: radius.field },
}));
