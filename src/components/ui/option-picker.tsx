import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, RADII, TEXT_STYLES } from '@/constants/theme';

export interface OptionPickerProps {
  label: string;
  options: { value: string; label: string }[];
  value: string;
  onChange: (value: string) => void;
}

export function OptionPicker({ label, options, value, onChange }: OptionPickerProps): ReactElement {
  return (
    <Picker
      aria-label={label}
      selectedValue={value}
      onValueChange={(selectedValue) => onChange(selectedValue)}
      dropdownIconColor={COLORS.textMuted}
      style={styles.picker}
      itemStyle={styles.item}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );
}

const styles = StyleSheet.create({
  picker: {
    ...TEXT_STYLES.input,
    minHeight: 52,
    paddingHorizontal: 12,
    borderWidth: 0,
    borderRadius: RADII.card,
    backgroundColor: COLORS.surfaceElevated,
    color: COLORS.text,
  },
  item: { color: COLORS.text, fontSize: TEXT_STYLES.bodyLarge.fontSize },
});
