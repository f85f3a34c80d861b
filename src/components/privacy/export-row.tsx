import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useSheets } from '@/components/ui/sheet-host';
import { SheetTitle } from '@/components/ui/sheet-title';
import { useToast } from '@/components/ui/toast-host';
import { COLORS } from '@/constants/theme';
import { useProfile } from '@/hooks/use-profile';
import { useAppDispatch } from '@/hooks/use-store';
import { type ExportFormat, exportUserData } from '@/store/privacy/export-thunks';

function ExportFormatSheet({
  onSelect,
}: {
  onSelect: (format: ExportFormat) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SheetTitle icon="download-outline" title={t('privacy.export.label')} />
      <AppText color="textMuted">{t('privacy.export.message')}</AppText>
      <ListGroup>
        <ListRow
          icon="albums-outline"
          label={t('privacy.export.formats.json')}
          value="JSON"
          onPress={() => onSelect('json')}
        />
        <ListRow
          icon="book-outline"
          iconColor="diary"
          label={t('privacy.export.formats.markdown')}
          value="Markdown"
          onPress={() => onSelect('markdown')}
        />
      </ListGroup>
    </>
  );
}

export function ExportRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const profile = useProfile();
  const { openSheet } = useSheets();
  const showToast = useToast();
  const [isExporting, setIsExporting] = useState(false);

  async function handlePress(): Promise<void> {
    const format = await openSheet<ExportFormat>(t('privacy.export.label'), (closeSheet) => (
      <ExportFormatSheet onSelect={closeSheet} />
    ));
    if (format === null) return;
    setIsExporting(true);
    const result = await dispatch(exportUserData(format, profile));
    setIsExporting(false);
    if (result !== 'shared') showToast({ message: t(`privacy.export.${result}`), isError: true });
  }

  if (isExporting) {
    return (
      <ListRow
        icon="download-outline"
        label={t('privacy.export.inProgress')}
        accessory={<ActivityIndicator aria-hidden color={COLORS.accent} />}
      />
    );
  }
  return (
    <ListRow icon="download-outline" label={t('privacy.export.label')} onPress={handlePress} />
  );
}
