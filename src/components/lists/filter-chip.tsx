import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/chip';
import type { QueryStatus } from '@/store/record-selectors';

interface FilterChipProps {
  label: string;
  result: { records: unknown[]; status: QueryStatus; hasMore?: boolean };
  isSelected: boolean;
  onSelect: () => void;
}

/** A list filter with its count, once that is known. */
export function FilterChip({ label, result, isSelected, onSelect }: FilterChipProps): ReactElement {
  const count = `${result.records.length}${result.hasMore ? '+' : ''}`;
  return (
    <Chip
      label={result.status === 'ready' ? `${label} ${count}` : label}
      isHighlighted={isSelected}
      onPress={onSelect}
    />
  );
}
