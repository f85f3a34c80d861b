import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { ANIMATION_DURATION_MS } from '@/constants/theme';

export const unstable_settings = { anchor: 'index' };

export default function CalendarLayout(): ReactElement {
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: 'fade',
        animationDuration: ANIMATION_DURATION_MS,
      }}
    />
  );
}
