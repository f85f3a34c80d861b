import { type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ANIMATION_DURATION_MS, GUTTER } from '@/constants/theme';
import { useAndroidBack } from '@/hooks/use-android-back';

interface BottomSheetProps {
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}

export function BottomSheet({ label, onDismiss, children }: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useAndroidBack(onDismiss);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={label}
      onAccessibilityEscape={onDismiss}
      className="absolute inset-0 overflow-hidden"
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + GUTTER }]}
      >
        <Animated.View
          entering={FadeIn.duration(ANIMATION_DURATION_MS)}
          style={StyleSheet.absoluteFill}
        >
          <Pressable
            role="button"
            aria-label={t('common.dismiss')}
            onPress={onDismiss}
            className="flex-1 bg-scrim/70"
          />
        </Animated.View>
        <Animated.View entering={FadeInDown.duration(ANIMATION_DURATION_MS)} style={styles.sheet}>
          <View className="shrink overflow-hidden rounded-t-sheet bg-surface">
            <ScrollView
              bounces={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + GUTTER }]}
            >
              {children}
            </ScrollView>
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: { flexShrink: 1 },
  content: { gap: 12, paddingHorizontal: GUTTER, paddingTop: 24 },
});
