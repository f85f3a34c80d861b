import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import type { ColorName } from '@/constants/theme';

interface NoteListProps {
  items: string[];
  icon: IconName;
  color: ColorName;
}

export function NoteList({ items, icon, color }: NoteListProps): ReactElement[] {
  return items.map((item) => (
    <Card key={item} className="flex-row gap-3 p-4">
      <IconTile icon={icon} color={color} size={30} />
      <AppText selectable variant="input" className="flex-1 pt-1">
        {item}
      </AppText>
    </Card>
  ));
}
