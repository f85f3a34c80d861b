import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { AppText } from './app-text';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';

interface CardSummaryProps {
  icon: IconName;
  color?: ColorName;
  overline?: string;
  title: string;
  subtitle?: string;
  accessory?: ReactNode;
}

/** The usual first row of a card: an icon tile beside an overline, a title and a subtitle. */
export function CardSummary({
  icon,
  color = 'accent',
  overline,
  title,
  subtitle,
  accessory,
}: CardSummaryProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <IconTile icon={icon} color={color} />
      <View className="flex-1">
        {overline ? (
          <AppText variant="label" color={color}>
            {overline}
          </AppText>
        ) : null}
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textMuted" numberOfLines={3}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {accessory}
    </View>
  );
}
