import { useLingui } from '@lingui/react/macro';
import { type Ref, useId, useState } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { directionOfText, useDirection } from '@/i18n/direction';
import { formatNumber } from '@/i18n/format';
import { IconButton } from './Button';
import { Field, type FieldProps, useFieldStyles } from './Field';
import { Icon, type IconName } from './icons/Icon';
import { Text, typeScale } from './Text';
import { space } from './theme/metrics';
import { useColors } from './theme/theme';

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'value' | 'onChange' | 'onChangeText' | 'maxLength'> & {
    value: string;
    onChange: (value: string) => void;
    kind?: keyof typeof kinds;
    icon?: IconName;
    /** Shows a counter near this many characters. Longer text is kept, so that a paste loses nothing. */
    limit?: number;
    ref?: Ref<TextInput>;
  };

const verbatim = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

const kinds = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...verbatim, inputMode: 'email', autoComplete: 'email' },
  username: { ...verbatim, inputMode: 'email', autoComplete: 'username' },
  password: { ...verbatim, autoComplete: 'current-password' },
  newPassword: { ...verbatim, autoComplete: 'new-password' },
  search: { ...verbatim, inputMode: 'search', enterKeyHint: 'search' },
} satisfies Record<string, TextInputProps>;

export function TextField(props: TextFieldProps) {
  const { label, hideLabel, hint, error, kind = 'text', icon, limit, onChange, style, ...input } = props;
  const { t } = useLingui();
  const colors = useColors();
  const field = useFieldStyles();
  const direction = useDirection();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const isSecret = kind === 'password' || kind === 'newPassword';
  const startIcon = kind === 'search' ? 'magnify' : icon;
  const { length } = input.value;

  const counter = limit !== undefined && length >= limit * 0.9 && (
    <Text variant="detail" color={length > limit ? 'error' : undefined}>
      {`${formatNumber(length)} / ${formatNumber(limit)}`}
    </Text>
  );
  const description = Platform.select<object>({
    web: { 'aria-invalid': Boolean(error), 'aria-describedby': error || hint ? noteId : undefined },
    default: { accessibilityHint: error ?? hint },
  });

  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error} noteId={noteId} counter={counter}>
      <View style={[field.box, Boolean(error) && field.invalid, focused && field.focused]}>
        {startIcon && (
          <View style={styles.icon}>
            <Icon name={startIcon} />
          </View>
        )}
        <TextInput
          aria-label={label}
          secureTextEntry={isSecret && !revealed}
          placeholderTextColor={colors.onSurfaceVariant}
          {...kinds[kind]}
          {...description}
          {...(Platform.OS === 'web' && { dir: directionOfText(input.value) ?? direction })}
          {...input}
          onChangeText={onChange}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, { color: colors.onSurface }, style]}
        />
        {isSecret && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={revealed ? t`Hide password` : t`Show password`}
            color="onSurfaceVariant"
            onPress={() => setRevealed(!revealed)}
            style={styles.reveal}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: space.m,
    fontSize: typeScale.body.fontSize,
    borderRadius: 9,
    // The box around the input shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 132, lineHeight: typeScale.body.lineHeight, textAlignVertical: 'top' },
  icon: { paddingStart: space.m, marginEnd: -space.xs },
  reveal: { marginEnd: 2 },
});
