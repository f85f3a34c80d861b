import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { SheetTitle } from './sheet-title';

interface PickerSheetProps {
  title: string;
  initialValue: string;
  renderPicker: (value: string, onChange: (value: string) => void) => ReactNode;
  onConfirm: (value: string) => void;
}

/** Holds a picker's value until the user presses Done. */
export function PickerSheet({
  title,
  initialValue,
  renderPicker,
  onConfirm,
}: PickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [value, setValue] = useState(initialValue);
  return (
    <>
      <SheetTitle title={title} />
      {renderPicker(value, setValue)}
      <Button label={t('common.confirm')} onPress={() => onConfirm(value)} />
    </>
  );
}
