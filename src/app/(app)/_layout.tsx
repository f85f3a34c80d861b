import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { BackgroundTasks } from '@/components/shell/background-tasks';

const MODAL_ROUTES = ['event-editor', 'task-editor', 'reminder-editor', 'diary-editor', 'recorder'];
const VIEWER_ROUTES = ['photo-viewer', 'image-viewer'];

// A native modal would cover the sheet host, the toasts and the app lock, so these are cards.
const MODAL_OPTIONS = {
  animation: 'slide_from_bottom',
  animationDuration: 250,
  gestureEnabled: false,
} as const;
const VIEWER_OPTIONS = { ...MODAL_OPTIONS, animation: 'fade' } as const;

export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout(): ReactElement {
  return (
    <>
      <BackgroundTasks />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        {MODAL_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} options={MODAL_OPTIONS} />
        ))}
        {VIEWER_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} options={VIEWER_OPTIONS} />
        ))}
      </Stack>
    </>
  );
}
