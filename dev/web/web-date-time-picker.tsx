import type { CSSProperties, ReactElement } from 'react';

import { COLORS, FONT_FAMILIES, RADII } from '@/constants/theme';
import type {
  DateTimePicker,
  InlineDateTimePickerProps,
} from '@/services/date-time-picker/date-time-picker';

const INPUT_STYLE: CSSProperties = {
  padding: 14,
  border: 'none',
  borderRadius: RADII.card,
  background: COLORS.surfaceElevated,
  color: COLORS.text,
  colorScheme: 'dark',
  font: `18px ${FONT_FAMILIES.regular}`,
};

function WebDateTimePicker({
  label,
  mode,
  value,
  onChange,
}: InlineDateTimePickerProps): ReactElement {
  return (
    <input
      aria-label={label}
      type={mode}
      defaultValue={value}
      style={INPUT_STYLE}
      onChange={({ target }) => target.value && onChange(target.value)}
    />
  );
}

export const webDateTimePicker: DateTimePicker = { kind: 'inline', Component: WebDateTimePicker };
