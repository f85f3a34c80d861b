import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from './app-text';
import { Button } from './button';
import { Glow } from './glow';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';

const SHORT_WINDOW_HEIGHT = 700;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
  children?: ReactNode;
}

/** Fills the space where content would be, for the empty, error and offline states. */
export function EmptyState({
  icon,
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  const isCompact = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  return (
    <View className="grow justify-center">
      <View className={`items-center gap-2 px-4 ${isCompact ? 'py-0' : 'py-12'}`}>
        <Glow className="inset-x-0 -inset-y-6" />
        {!isCompact && <IconTile icon={icon} size={70} />}
        <AppText role="heading" variant="title" className="pt-3 text-center">
          {title}
        </AppText>
        <AppText color="textMuted" className="max-w-72 text-center">
          {message}
        </AppText>
        {action && <Button {...action} className="mt-3" />}
        {children}
      </View>
    </View>
  );
}
