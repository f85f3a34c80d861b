import { createContext, type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ANIMATION_DURATION_MS, GUTTER, MIC_SIZE, TAB_BAR_HEIGHT } from '@/constants/theme';
import { useRequiredContext } from '@/hooks/use-required-context';

import { AppText } from './app-text';
import { Icon } from './icon';

const TOAST_DURATION_MS = 5_000;
const TOAST_BOTTOM_OFFSET = TAB_BAR_HEIGHT + MIC_SIZE + 24;

interface Toast {
  message: string;
  isError?: boolean;
  onUndo?: () => void;
}

const ToastContext = createContext<((toast: Toast) => void) | null>(null);

/** Returns a function that shows one toast, replacing any other. */
export function useToast(): (toast: Toast) => void {
  return useRequiredContext(ToastContext, 'ToastHost');
}

function ToastView({ toast, onClose }: { toast: Toast; onClose: () => void }): ReactElement {
  const { t } = useTranslation();

  function handleUndo(): void {
    onClose();
    toast.onUndo?.();
  }

  return (
    <View
      role="status"
      className="min-h-control flex-row items-center gap-2.5 rounded-card border border-track bg-surfaceElevated px-4"
    >
      <Icon
        name={toast.isError ? 'alert-circle' : 'checkmark-circle'}
        color={toast.isError ? 'danger' : 'event'}
      />
      <AppText className="flex-1 py-2">{toast.message}</AppText>
      {toast.onUndo && (
        <Pressable
          role="button"
          aria-label={t('common.undo')}
          onPress={handleUndo}
          className="min-h-11 min-w-11 justify-center active:opacity-60"
        >
          <AppText variant="action" color="accent">
            {t('common.undo')}
          </AppText>
        </Pressable>
      )}
    </View>
  );
}

export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <KeyboardStickyView
          // The keyboard covers the home bar and the tab bar, so the toast need not clear them.
          offset={{ opened: insets.bottom + TAB_BAR_HEIGHT }}
          style={{
            position: 'absolute',
            left: GUTTER,
            right: GUTTER,
            bottom: insets.bottom + TOAST_BOTTOM_OFFSET,
            pointerEvents: toast.onUndo ? 'auto' : 'none',
          }}
        >
          <Animated.View key={toast.message} entering={FadeInDown.duration(ANIMATION_DURATION_MS)}>
            <ToastView toast={toast} onClose={() => setToast(null)} />
          </Animated.View>
        </KeyboardStickyView>
      )}
    </ToastContext>
  );
}
