import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, MIC_SIZE } from '@/constants/theme';

/** Bottom padding that lets a tab's content scroll clear of the floating mic. */
export const FLOATING_MIC_CLEARANCE = MIC_SIZE + 32;
const FOOTER_CLEARANCE = 112;

interface ScreenProps {
  header?: ReactNode;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** On a tab, the tab bar takes the bottom inset and the floating mic needs clearance. */
  isTab?: boolean;
  /** Set to false when `children` is a list that scrolls and sets its own padding. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** Owns a screen's insets, keyboard avoidance and scrolling. */
export function Screen({
  header,
  footer,
  isTab = false,
  isScrollable = true,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom }}
    >
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footer ? FOOTER_CLEARANCE : GUTTER}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          contentContainerStyle={{
            flexGrow: 1,
            gap: 12,
            paddingHorizontal: GUTTER,
            paddingBottom: isTab ? FLOATING_MIC_CLEARANCE : GUTTER,
          }}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View className="gap-3 bg-background px-gutter py-3">{footer}</View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
