import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ImageStudio } from '@/components/images/image-studio';
import { useImagePromptForm } from '@/components/images/use-image-prompt-form';
import { MeetingList } from '@/components/meetings/meeting-list';
import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';
import { SegmentedControl } from '@/components/ui/segmented-control';

const SEGMENTS = ['meetings', 'images'] as const;

export function RecordsScreen(): ReactElement {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('meetings');
  // Held here, so that the prompt survives a change of segment.
  const promptForm = useImagePromptForm();
  const options = SEGMENTS.map((value) => ({ value, label: t(`meetings.segments.${value}`) }));

  return (
    <Screen isTab isScrollable={false} header={<TabHeader title={t('common.tabs.records')} />}>
      <View className="px-gutter pb-3">
        <SegmentedControl options={options} value={segment} onChange={setSegment} />
      </View>
      {segment === 'meetings' ? <MeetingList /> : <ImageStudio promptForm={promptForm} />}
    </Screen>
  );
}
