import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from './app-text';
import { Button } from './button';
import type { IconName } from './icon';
import { useSheets } from './sheet-host';
import { SheetTitle } from './sheet-title';

interface Confirmation {
  title: string;
  message?: string;
  /** Shown between the message and the buttons. */
  content?: ReactNode;
  icon?: IconName;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Returns a function that asks in a bottom sheet and resolves to whether the user confirmed. */
export function useConfirmation(): (confirmation: Confirmation) => Promise<boolean> {
  const { t } = useTranslation();
  const { openSheet } = useSheets();

  return async ({
    title,
    message,
    content,
    icon = 'warning-outline',
    confirmLabel,
    cancelLabel,
    isDestructive,
  }) => {
    const isConfirmed = await openSheet<boolean>(title, (closeSheet) => (
      <>
        <SheetTitle title={title} icon={icon} color={isDestructive ? 'danger' : 'reminder'} />
        {message ? (
          <AppText color="textMuted" className="pb-1">
            {message}
          </AppText>
        ) : null}
        {content}
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => closeSheet(true)}
        />
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="secondary"
          onPress={() => closeSheet(false)}
        />
      </>
    ));
    return isConfirmed === true;
  };
}
