import type { MeetingSummarizer } from '../../functions/src/meetings/meeting-summarizer';

import { SAMPLE_MEETING } from './sample-meeting';

const SAMPLE_LABELS = { en: 'Sample', ko: '예시' };

export const fakeMeetingSummarizer: MeetingSummarizer = {
  async summarizeTranscript(_lines, language) {
    const { notes } = SAMPLE_MEETING[language];
    const label = SAMPLE_LABELS[language];
    return { ...notes, title: `${label}: ${notes.title}`, summary: `${label}: ${notes.summary}` };
  },
};
