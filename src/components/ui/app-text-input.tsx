import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { COLORS, MAX_FONT_SCALE, TEXT_STYLES } from '@/constants/theme';

/** `maxLength` is omitted because it breaks Hangul composition; forms validate length instead. */
export interface AppTextInputProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  variant?: 'input' | 'bodyLarge';
  ref?: Ref<TextInput>;
}

/** An unframed text input in the app's type and colours. */
export function AppTextInput({
  label,
  variant = 'input',
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const { fontFamily, fontSize, lineHeight } = TEXT_STYLES[variant];
  // iOS misaligns a single-line input that has a line height.
  const multilineStyle = inputProps.multiline && ({ lineHeight, verticalAlign: 'top' } as const);
  return (
    <TextInput
      aria-label={label}
      keyboardAppearance="dark"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={COLORS.textMuted}
      selectionColor={COLORS.accentStrong}
      style={[
        { fontFamily, fontSize, color: COLORS.text, outlineStyle: 'solid', outlineWidth: 0 },
        multilineStyle,
        style,
      ]}
      {...inputProps}
    />
  );
}
