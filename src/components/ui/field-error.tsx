import type { ReactElement } from 'react';

import { AppText } from './app-text';
import { useAnnouncement } from './use-announcement';

export function FieldError({ message }: { message?: string }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" variant="caption" color="danger">
      {message}
    </AppText>
  );
}
