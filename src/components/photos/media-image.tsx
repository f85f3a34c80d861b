import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { ANIMATION_DURATION_MS, COLORS } from '@/constants/theme';

import { useMediaSource } from './use-media-source';

const PLACEHOLDER_ICONS = { missing: 'image-outline', uncached: 'cloud-offline-outline' } as const;

interface MediaImageProps {
  mediaKey: string;
  label: string;
  /** `tile` crops the image to fill its parent. `viewer` shows all of it, and captions a placeholder. */
  variant?: 'tile' | 'viewer';
}

/** Fills its parent with a stored photo or image, or with a placeholder. */
export function MediaImage({ mediaKey, label, variant = 'tile' }: MediaImageProps): ReactElement {
  const { t } = useTranslation();
  const source = useMediaSource(mediaKey);
  const isTile = variant === 'tile';

  return (
    <View className={`flex-1 items-center justify-center ${isTile ? 'bg-surfaceElevated' : ''}`}>
      {source.status === 'ready' && (
        <Image
          accessible
          accessibilityLabel={label}
          source={source.uri}
          recyclingKey={mediaKey}
          // The source is already a file; a second copy on disk would outlive sign-out.
          cachePolicy="memory"
          contentFit={isTile ? 'cover' : 'contain'}
          transition={ANIMATION_DURATION_MS}
          style={StyleSheet.absoluteFill}
        />
      )}
      {source.status === 'loading' && !isTile && (
        <ActivityIndicator aria-label={t('common.loading')} color={COLORS.accent} />
      )}
      {(source.status === 'missing' || source.status === 'uncached') && (
        <View
          accessible
          role="img"
          aria-label={t(`photos.${source.status}`)}
          className="items-center gap-2"
        >
          <Icon name={PLACEHOLDER_ICONS[source.status]} size={isTile ? 24 : 44} color="textMuted" />
          {!isTile && <AppText color="textMuted">{t(`photos.${source.status}`)}</AppText>}
        </View>
      )}
    </View>
  );
}
