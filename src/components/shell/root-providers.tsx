import { useFonts } from 'expo-font';
import { DarkTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { COLORS, FONT_FAMILIES } from '@/constants/theme';

const FONT_SOURCES = {
  [FONT_FAMILIES.regular]: require('pretendard/dist/public/static/Pretendard-Regular.otf'),
  [FONT_FAMILIES.semiBold]: require('pretendard/dist/public/static/Pretendard-SemiBold.otf'),
  [FONT_FAMILIES.bold]: require('pretendard/dist/public/static/Pretendard-Bold.otf'),
  Ionicons: require('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'),
};

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: COLORS.background, primary: COLORS.accent },
};

/** What every screen needs, whether or not a user is signed in. */
export function RootProviders({ children }: { children: ReactNode }): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: COLORS.background }}>
      <StatusBar style="light" />
      <KeyboardProvider>
        <ThemeProvider value={NAVIGATION_THEME}>
          {areFontsLoaded || fontError ? children : null}
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
