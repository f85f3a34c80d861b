import { Picker } from '@react-native-picker/picker';
import { StyleSheet } from 'react-native';

import { COLORS, RADII, TEXT_STYLES } from '@/constants/theme';

import { PickerSheet } from './picker-sheet';
import { useSheets } from './sheet-host';

interface OptionRequest {
  title: string;
  options: { value: string; label: string }[];
  value: string;
}

/** Returns a function that opens the phone's option picker and resolves to the chosen value, or null. */
export function useOptionPicker(): (request: OptionRequest) => Promise<string | null> {
  const { openSheet } = useSheets();

  return ({ title, options, value }) =>
    openSheet<string>(title, (closeSheet) => (
      <PickerSheet
        title={title}
        initialValue={value}
        onConfirm={closeSheet}
        renderPicker={(selectedValue, onChange) => (
          <Picker
            aria-label={title}
            selectedValue={selectedValue}
            onValueChange={onChange}
            dropdownIconColor={COLORS.textMuted}
            style={styles.picker}
            itemStyle={styles.item}
          >
            {options.map((option) => (
              <Picker.Item key={option.value} {...option} />
            ))}
          </Picker>
        )}
      />
    ));
}

const styles = StyleSheet.create({
  picker: {
    ...TEXT_STYLES.input,
    minHeight: 52,
    paddingHorizontal: 12,
    borderRadius: RADII.card,
    backgroundColor: COLORS.surfaceElevated,
    color: COLORS.text,
  },
  item: { color: COLORS.text, fontSize: TEXT_STYLES.bodyLarge.fontSize },
});
