import type { Instant, LocalDate } from '../records/fields';
import type { ActionRef } from '../records/message';
import type { UserProfile } from '../records/user-profile';
import type { TypedRecord } from './planner/typed-record';

/** `record` is what would be created. It is null for a change to a stored record and when the assistant would ask. */
export type ActionPreview = (TypedRecord | { type: ActionRef['type'] | null; record: null }) & {
  action: 'create' | 'update' | 'complete' | 'delete' | 'query';
  title: string;
  timeSpans: { startIndex: number; endIndex: number }[];
};

export interface UtterancePreview {
  actions: ActionPreview[];
  isComplete: boolean;
}

// SKELETON
export function previewActions(
  text: string,
  context: { profile: UserProfile; now: Instant; contextDate?: LocalDate | null },
): UtterancePreview {
  return { actions: [], isComplete: false };
}
