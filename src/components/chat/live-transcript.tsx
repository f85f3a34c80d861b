import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';
import { RECORD_APPEARANCE } from '@/constants/record-appearance';
import type { ColorName } from '@/constants/theme';
import type { ActionPreview } from '@core/assistant/preview-actions';

/** A longer transcript is set as reading text, not as a headline. */
const MAX_HEADLINE_LENGTH = 140;

interface TranscriptRun {
  text: string;
  color: ColorName;
}

function splitAtTimePhrases(text: string, actions: ActionPreview[]): TranscriptRun[] {
  const spans = actions
    .flatMap(({ type, timeSpans }) => timeSpans.map((span) => ({ ...span, type })))
    .sort((first, second) => first.startIndex - second.startIndex);
  const runs: TranscriptRun[] = [];
  let offset = 0;
  for (const { startIndex, endIndex, type } of spans) {
    if (startIndex < offset) continue;
    runs.push(
      { text: text.slice(offset, startIndex), color: 'text' },
      {
        text: text.slice(startIndex, endIndex),
        color: type ? RECORD_APPEARANCE[type].color : 'accent',
      },
    );
    offset = endIndex;
  }
  return [...runs, { text: text.slice(offset), color: 'text' }];
}

/** The transcript with each time phrase in the colour of its action. */
export function LiveTranscript({
  text,
  actions,
}: {
  text: string;
  actions: ActionPreview[];
}): ReactElement {
  const variant = text.length > MAX_HEADLINE_LENGTH ? 'bodyLarge' : 'display';
  return (
    <AppText variant={variant}>
      {splitAtTimePhrases(text, actions).map((run, index) => (
        <AppText key={index} variant={variant} color={run.color}>
          {run.text}
        </AppText>
      ))}
    </AppText>
  );
}
