import { isSameYear, parseISO } from 'date-fns';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { TabHeader } from '@/components/ui/screen-header';
import { useMenu } from '@/components/ui/use-menu';
import { RECORD_APPEARANCE } from '@/constants/record-appearance';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useOpenEditor } from '@/hooks/use-open-editor';
import { useToday } from '@/hooks/use-today';
import type { LocalDate } from '@core/records/fields';
import { AGENDA_KINDS } from '@core/scheduling/agenda';

import { useMonthYearStyle } from './use-month-year-style';

export function DayHeader({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const formatter = useDateFormatter();
  const openEditor = useOpenEditor();
  const openMenu = useMenu();
  const monthYearStyle = useMonthYearStyle();
  const isThisYear = isSameYear(parseISO(date), parseISO(useToday()));

  function openAddMenu(): void {
    const items = AGENDA_KINDS.map((kind) => ({
      ...RECORD_APPEARANCE[kind],
      label: t(`calendar.addMenu.${kind}`),
      onSelect: () => openEditor(kind, { date }),
    }));
    void openMenu(
      t('calendar.addMenu.title', { date: formatter.formatDate(date, 'monthDay') }),
      items,
    );
  }

  return (
    <TabHeader title={formatter.formatDate(date, isThisYear ? 'month' : monthYearStyle)}>
      <IconButton
        icon="grid-outline"
        label={t('calendar.openMonth')}
        onPress={() => router.navigate({ pathname: '/calendar/month', params: { date } })}
      />
      <IconButton icon="add" label={t('common.add')} onPress={openAddMenu} />
    </TabHeader>
  );
}
