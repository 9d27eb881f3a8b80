import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { Column } from './layout';
import { LiveText } from './live-text';
import { largestScale, Text, typeStyles } from './text';
import { enlarged } from './text-size';
import { fonts, radius, space, useTheme } from './theme';

export interface FieldProps {
  label: string;
  error?: string | null;
  hint?: string;
}

/** A value is `YYYY-MM-DD` for a date and `HH:mm` for a time, or empty. */
export interface PickerProps extends FieldProps {
  mode: 'date' | 'time';
  value: string;
  onChange: (value: string) => void;
}

export function useInputStyle(error: FieldProps['error']) {
  const { colors } = useTheme();
  return {
    minHeight: 52,
    paddingLeft: space.l,
    paddingRight: space.l,
    borderWidth: 1,
    borderRadius: radius.tile,
    borderColor: error ? colors.danger : colors.outline,
    backgroundColor: colors.card,
    color: colors.ink,
    fontFamily: fonts.regular,
    fontSize: (enlarged(typeStyles.body, largestScale('body')) ?? typeStyles.body).fontSize,
  };
}

export const Field = ({ label, error, hint, children }: FieldProps & { children: ReactNode }) => (
  <Column gap="xs">
    <Text kind="label">{label}</Text>
    {children}
    {!!error && (
      <LiveText kind="label" color="danger">
        {error}
      </LiveText>
    )}
    {!!hint && (
      <Text kind="small" color="muted">
        {hint}
      </Text>
    )}
  </Column>
);

export function TextField({ label, error, hint, ...input }: FieldProps & TextInputProps) {
  return (
    <Field label={label} error={error} hint={hint}>
      <TextInput
        aria-label={label}
        autoCorrect={false}
        maxFontSizeMultiplier={largestScale('body')}
        {...input}
        style={useInputStyle(error)}
      />
    </Field>
  );
}
