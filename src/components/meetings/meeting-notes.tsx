import { type ReactElement, useState } from 'react';

import type { Meeting } from '@core/records/meeting';

import { EmptyTab, type MeetingTab, MeetingTabs, TAB_ICONS } from './meeting-tabs';
import { NoteList } from './note-list';
import { SummaryPanel } from './summary-panel';
import { TabPanel } from './tab-panel';
import { TodoList } from './todo-list';
import { TranscriptList } from './transcript-list';

/** The five tabs of a ready meeting. */
export function MeetingNotes({ meeting }: { meeting: Meeting }): ReactElement {
  const [tab, setTab] = useState<MeetingTab>('summary');

  function renderNotes(field: Exclude<MeetingTab, 'transcript'>): ReactElement {
    if (!meeting[field]?.length) return <EmptyTab tab={field} />;
    switch (field) {
      case 'summary':
        return <SummaryPanel meeting={meeting} onSelectTab={setTab} />;
      case 'keyPoints':
        return <NoteList items={meeting.keyPoints} icon={TAB_ICONS.keyPoints} color="accent" />;
      case 'decisions':
        return <NoteList items={meeting.decisions} icon={TAB_ICONS.decisions} color="event" />;
      case 'todos':
        return <TodoList meeting={meeting} />;
    }
  }

  return (
    <>
      <MeetingTabs selectedTab={tab} onSelect={setTab} />
      {tab === 'transcript' ? (
        <TranscriptList meetingId={meeting.id} />
      ) : (
        <TabPanel key={tab}>{renderNotes(tab)}</TabPanel>
      )}
    </>
  );
}
