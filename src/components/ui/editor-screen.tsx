import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { IconButton } from './icon-button';
import { Screen } from './screen';
import { StackHeader } from './screen-header';

interface EditorScreenProps {
  title: string;
  onSave: () => void;
  /** Omit for a record that does not exist yet. */
  onDelete?: () => void;
  /** Blocks saving and deleting. */
  isBusy?: boolean;
  children: ReactNode;
}

/** The frame of a record's editor: Close and Delete above the fields, Save below them. */
export function EditorScreen({
  title,
  onSave,
  onDelete,
  isBusy,
  children,
}: EditorScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <StackHeader leading="close" title={title}>
          {onDelete !== undefined && (
            <IconButton
              icon="trash-outline"
              label={t('common.delete')}
              isDisabled={isBusy}
              onPress={onDelete}
            />
          )}
        </StackHeader>
      }
      footer={<Button label={t('common.save')} isLoading={isBusy} onPress={onSave} />}
    >
      {children}
    </Screen>
  );
}
