import { Field, useInputStyle, type PickerProps } from './field';
import { useTheme } from './theme';

export function PickerField({ mode, value, onChange, ...field }: PickerProps) {
  const { isDark } = useTheme();
  return (
    <Field {...field}>
      <input
        type={mode}
        max={mode === 'date' ? '2999-12-31' : undefined}
        aria-label={field.label}
        defaultValue={value}
        onChange={(event) => onChange(event.target.value)}
        style={{
          ...useInputStyle(field.error),
          borderStyle: 'solid',
          boxSizing: 'border-box',
          width: '100%',
          colorScheme: isDark ? 'dark' : 'light',
        }}
      />
    </Field>
  );
}
