import type { ColorName } from '@/constants/theme';
import type { Priority } from '@core/records/task';

export const PRIORITY_COLORS: Record<Priority, ColorName> = {
  high: 'danger',
  medium: 'task',
  low: 'textMuted',
};
