import { OptionPicker, type OptionPickerProps } from './option-picker';
import { PickerSheet } from './picker-sheet';
import { useSheets } from './sheet-host';

type OptionRequest = Pick<OptionPickerProps, 'options' | 'value'> & { title: string };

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
          <OptionPicker label={title} options={options} value={selectedValue} onChange={onChange} />
        )}
      />
    ));
}
