import { getDate, parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import type { LocalDate } from '@core/records/fields';
import type { AgendaKind } from '@core/scheduling/agenda';

import { KindDot } from './kind-dot';

/** Above this scale, two digits do not fit the tile. */
const MAX_DAY_FONT_SCALE = 1.3;

interface DayCellProps {
  date: LocalDate;
  label: string;
  kinds: AgendaKind[];
  isSelected: boolean;
  isToday: boolean;
  isDisabled: boolean;
  onSelect: (date: LocalDate) => void;
}

export function DayCell({
  date,
  label,
  kinds,
  isSelected,
  isToday,
  isDisabled,
  onSelect,
}: DayCellProps): ReactElement {
  const unselectedColor = isToday ? 'accent' : 'text';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect(date)}
      className="flex-1 items-center gap-[3px] pb-2 pt-1 active:opacity-60"
    >
      <View
        className={`h-9 w-9 items-center justify-center rounded-tile border ${isSelected ? 'bg-accent' : ''} ${isToday ? 'border-accent/60' : 'border-transparent'}`}
      >
        <AppText
          variant="bodyStrong"
          color={isSelected ? 'onAccent' : unselectedColor}
          maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
        >
          {getDate(parseISO(date))}
        </AppText>
      </View>
      <View className="h-[5px] flex-row gap-[3px]">
        {kinds.map((kind) => (
          <KindDot key={kind} kind={kind} />
        ))}
      </View>
    </Pressable>
  );
}
