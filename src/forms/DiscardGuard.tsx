import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, useDisclosure } from '../components';

interface DiscardGuardProps {
  isDirty: boolean;
  /** Runs when the user confirms, for example to delete a stored draft. */
  onDiscard?: () => void;
}

/**
 * Asks before navigation removes the current screen while `isDirty`. For a form, pass
 * `isDirty && !isSubmitting` and navigate away inside the submit handler.
 */
export function DiscardGuard({ isDirty, onDiscard }: DiscardGuardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const prompt = useDisclosure();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const [isConfirmed, setIsConfirmed] = useState(false);

  usePreventRemove(isDirty, ({ data }) => {
    setBlockedAction(data.action);
    setIsConfirmed(false);
    prompt.open();
  });

  return (
    <ConfirmSheet
      {...prompt.sheetProps}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.actions.discard')}
      cancelLabel={t('common.discard.keepEditing')}
      isDestructive
      onConfirm={() => {
        setIsConfirmed(true);
        onDiscard?.();
        prompt.close();
      }}
      onClosed={() => {
        if (isConfirmed && blockedAction) navigation.dispatch(blockedAction);
      }}
    />
  );
}
