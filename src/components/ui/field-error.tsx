import type { ReactElement } from 'react';

import { AppText } from './app-text';

export function FieldError({ message }: { message?: string }): ReactElement | null {
  if (!message) return null;
  return (
    <AppText role="alert" variant="caption" color="danger">
      {message}
    </AppText>
  );
}
