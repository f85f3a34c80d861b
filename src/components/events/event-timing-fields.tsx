import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { FieldError } from '@/components/ui/field-error';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { SwitchRow } from '@/components/ui/switch-row';
import type { LocalDate, LocalTime } from '@core/records/fields';
import { type EventFormValues, getEndForStart } from '@core/scheduling/event-form';

import { DateTimeButton } from './date-time-button';

const BOUNDARY_ICONS = { start: 'time-outline', end: 'flag-outline' } as const;

interface BoundaryRowProps {
  boundary: 'start' | 'end';
  values: EventFormValues;
  isInvalid?: boolean;
  onChange: (date: LocalDate, time: LocalTime) => void;
}

function BoundaryRow({ boundary, values, isInvalid, onChange }: BoundaryRowProps): ReactElement {
  const { t } = useTranslation();
  const date = values[`${boundary}Date`];
  const time = values[`${boundary}Time`];
  return (
    <View className="min-h-control flex-row items-center gap-3 px-4 py-1">
      <Icon name={BOUNDARY_ICONS[boundary]} color="accent" />
      <AppText>{t(`calendar.editor.${boundary}s`)}</AppText>
      <View className="flex-1 flex-row flex-wrap justify-end gap-x-1.5">
        <DateTimeButton
          mode="date"
          label={t(`calendar.editor.${boundary}Date`)}
          value={date}
          isInvalid={isInvalid}
          onChange={(pickedDate) => onChange(pickedDate, time)}
        />
        {!values.allDay && (
          <DateTimeButton
            mode="time"
            label={t(`calendar.editor.${boundary}Time`)}
            value={time}
            isInvalid={isInvalid}
            onChange={(pickedTime) => onChange(date, pickedTime)}
          />
        )}
      </View>
    </View>
  );
}

export function EventTimingFields({
  form,
}: {
  form: UseFormReturn<EventFormValues>;
}): ReactElement {
  const { t } = useTranslation();
  const { setValue, trigger, watch, formState } = form;
  const values = watch();
  const errorMessage = formState.errors.endDate?.message;

  function setAllDay(allDay: boolean): void {
    setValue('allDay', allDay, { shouldDirty: true });
    void trigger('endDate');
  }

  function setEnd(date: LocalDate, time: LocalTime): void {
    setValue('endTime', time, { shouldDirty: true });
    setValue('endDate', date, { shouldDirty: true, shouldValidate: true });
  }

  function setStart(date: LocalDate, time: LocalTime): void {
    const { endDate, endTime } = getEndForStart(values, date, time);
    setValue('startDate', date, { shouldDirty: true });
    setValue('startTime', time, { shouldDirty: true });
    setEnd(endDate, endTime);
  }

  return (
    <View className="gap-2">
      <ListGroup>
        <SwitchRow
          icon="sunny-outline"
          label={t('common.allDay')}
          value={values.allDay}
          onChange={setAllDay}
        />
        <BoundaryRow boundary="start" values={values} onChange={setStart} />
        <BoundaryRow
          boundary="end"
          values={values}
          isInvalid={errorMessage !== undefined}
          onChange={setEnd}
        />
      </ListGroup>
      <FieldError message={errorMessage} />
    </View>
  );
}
