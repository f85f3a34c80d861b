import type { ColorName } from '@/constants/theme';

import type { IconName } from './icon';
import { ListGroup } from './list-group';
import { ListRow } from './list-row';
import { useSheets } from './sheet-host';
import { SheetTitle } from './sheet-title';

interface MenuItem {
  icon: IconName;
  label: string;
  color?: ColorName;
  onSelect: () => void;
}

/** Returns a function that lists `items` in a bottom sheet and runs the one selected. */
export function useMenu(): (title: string, items: MenuItem[]) => Promise<void> {
  const { openSheet } = useSheets();

  return async (title, items) => {
    const selectedItem = await openSheet<MenuItem>(title, (closeSheet) => (
      <>
        <SheetTitle title={title} />
        <ListGroup>
          {items.map((item) => (
            <ListRow
              key={item.label}
              icon={item.icon}
              iconColor={item.color}
              label={item.label}
              onPress={() => closeSheet(item)}
            />
          ))}
        </ListGroup>
      </>
    ));
    selectedItem?.onSelect();
  };
}
