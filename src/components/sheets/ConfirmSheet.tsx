import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../controls/Button';
import { Notice } from '../feedback/Notice';
import { AppText } from '../primitives/AppText';
import type { ModalProps } from './RootModal';
import { Sheet } from './Sheet';

interface ConfirmSheetProps extends ModalProps {
  /** Names the thing. */
  title: string;
  /** States the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The owner closes the sheet once the action succeeded. */
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: string | null;
  /** Extra content, such as a reason field. */
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive,
  isLoading,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button
            variant="outline"
            label={cancelLabel ?? t('common.actions.cancel')}
            isDisabled={isLoading}
            onPress={sheetProps.onClose}
          />
        </>
      }
    >
      <AppText tone="secondary">{message}</AppText>
      {children}
      {error ? <Notice tone="red" message={error} /> : null}
    </Sheet>
  );
}
