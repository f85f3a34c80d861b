import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGoBack } from '@/hooks/use-go-back';

import { AppText } from './app-text';
import { IconButton } from './icon-button';

const HEADER_CLASS_NAME = 'min-h-16 flex-row items-center gap-2 px-gutter py-2';
const LEADING_ICONS = { back: 'arrow-back', close: 'close', minimize: 'chevron-down' } as const;

interface TabHeaderProps {
  title: string;
  /** Buttons at the trailing edge. */
  children?: ReactNode;
}

export function TabHeader({ title, children }: TabHeaderProps): ReactElement {
  return (
    <View className={HEADER_CLASS_NAME}>
      <AppText
        role="heading"
        variant="display"
        numberOfLines={1}
        adjustsFontSizeToFit
        className="flex-1"
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

interface StackHeaderProps {
  title?: string | ReactElement;
  leading?: keyof typeof LEADING_ICONS;
  /** Buttons at the trailing edge. */
  children?: ReactNode;
}

export function StackHeader({ title, leading = 'back', children }: StackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <View className={HEADER_CLASS_NAME}>
      <IconButton icon={LEADING_ICONS[leading]} label={t(`common.${leading}`)} onPress={goBack} />
      <View className="flex-1 pl-1">
        {typeof title === 'string' ? (
          <AppText role="heading" variant="title" numberOfLines={1}>
            {title}
          </AppText>
        ) : (
          title
        )}
      </View>
      {children}
    </View>
  );
}
