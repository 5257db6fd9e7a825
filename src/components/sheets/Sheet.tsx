import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants';
import { Button } from '../controls/Button';
import { Notice } from '../feedback/Notice';
import { Row } from '../primitives/Stack';
import { RootModal, type ModalProps } from './RootModal';
import { SheetSurface } from './SheetSurface';

export interface SheetProps extends ModalProps {
  title: string;
  subtitle?: string;
  /** Pinned below the content, above the keyboard. */
  footer?: ReactNode;
  /** Asks before a dismissal discards typed input. */
  isDirty?: boolean;
  /** False makes the sheet tall and gives the children its whole body, for a `List`. */
  isScrollable?: boolean;
  children?: ReactNode;
}

function DiscardPrompt({
  onKeep,
  onDiscard,
}: {
  onKeep: () => void;
  onDiscard: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Notice
        tone="amber"
        title={t('common.discard.title')}
        message={t('common.discard.message')}
      />
      <Row>
        <Button flex variant="outline" label={t('common.discard.keepEditing')} onPress={onKeep} />
        <Button
          flex
          variant="destructive"
          label={t('common.actions.discard')}
          onPress={onDiscard}
        />
      </Row>
    </>
  );
}

export function Sheet({
  isVisible,
  onClose,
  onClosed,
  title,
  subtitle,
  footer,
  isDirty,
  isScrollable = true,
  children,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  useEffect(() => setIsConfirmingDiscard(false), [isVisible]);

  const requestClose = isDirty ? () => setIsConfirmingDiscard(true) : onClose;
  const actions = isConfirmingDiscard ? (
    <DiscardPrompt onKeep={() => setIsConfirmingDiscard(false)} onDiscard={onClose} />
  ) : (
    footer
  );

  return (
    <RootModal isVisible={isVisible} onClose={requestClose} onClosed={onClosed} transition="slide">
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={[styles.frame, { paddingTop: insets.top + spacing.xl }]}
      >
        <SheetSurface
          title={title}
          subtitle={subtitle}
          isTall={!isScrollable}
          onDismiss={requestClose}
        >
          {isScrollable ? (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              style={styles.scroll}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {actions ? <View style={styles.footer}>{actions}</View> : null}
        </SheetSurface>
      </KeyboardAvoidingView>
    </RootModal>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'flex-end' },
  scroll: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingTop: spacing.md },
});
