import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';
import { AppTextInput, type AppTextInputProps } from './app-text-input';
import { FieldError } from './field-error';
import { Icon, type IconName } from './icon';

export interface TextFieldProps extends Omit<AppTextInputProps, 'onFocus' | 'onBlur'> {
  /** Replaces the label above the field; the label still names the field for screen readers. */
  icon?: IconName;
  /** Shows a length counter against this limit. */
  lengthLimit?: number;
  errorMessage?: string;
}

export function TextField({
  icon,
  lengthLimit,
  errorMessage,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const length = inputProps.value?.length ?? 0;
  const focusClassName = isFocused ? 'border-accent' : 'border-border';
  return (
    <View className="gap-2">
      {icon === undefined && (
        <AppText variant="label" color="textMuted" className="pt-2">
          {inputProps.label}
        </AppText>
      )}
      <View
        className={`flex-row items-start gap-3 rounded-card border bg-surface px-4 ${errorMessage ? 'border-danger' : focusClassName}`}
      >
        {icon !== undefined && (
          <View className="pt-[15px]">
            <Icon name={icon} color="accent" />
          </View>
        )}
        <AppTextInput
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className={`min-w-0 flex-1 ${inputProps.multiline ? 'min-h-28 py-3.5' : 'min-h-[50px]'}`}
          {...inputProps}
        />
        {lengthLimit !== undefined && (
          <AppText
            variant="caption"
            color={length > lengthLimit ? 'danger' : 'textMuted'}
            className={inputProps.multiline ? 'self-end pb-4' : 'self-center'}
          >{`${length}/${lengthLimit}`}</AppText>
        )}
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}
