import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from './app-text';

interface SegmentedControlProps<Value extends string> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="tablist" className="flex-row rounded-full border border-border bg-surface">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-1 p-[3px] active:opacity-70"
          >
            <View
              className={`grow items-center justify-center overflow-hidden rounded-full ${isSelected ? 'bg-accent' : ''}`}
            >
              <AppText variant="action" color={isSelected ? 'onAccent' : 'textMuted'}>
                {option.label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
