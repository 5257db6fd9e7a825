import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radii, spacing } from '../../constants';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { Notice } from '../feedback/Notice';
import { AppText } from '../primitives/AppText';
import { Row, Stack } from '../primitives/Stack';
import { RootModal, type ModalProps } from './RootModal';

export interface SheetProps extends ModalProps {
  title: string;
  subtitle?: string;
  /** Pinned below the content, above the keyboard. */
  footer?: ReactNode;
  /** Asks before a dismissal discards typed input. */
  isDirty?: boolean;
  /** False makes the sheet tall and gives the children its whole body, for a `List`. */
  isScrollable?: boolean;
  testID?: string;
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
  testID,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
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
        <View
          testID={testID}
          onAccessibilityEscape={requestClose}
          style={[
            styles.sheet,
            !isScrollable && styles.tall,
            { paddingBottom: insets.bottom + spacing.md },
          ]}
        >
          <Row align="flex-start" style={styles.header}>
            <Stack flex gap="none" style={styles.titles}>
              <AppText role="heading" variant="title">
                {title}
              </AppText>
              {subtitle ? (
                <AppText variant="caption" tone="secondary">
                  {subtitle}
                </AppText>
              ) : null}
            </Stack>
            <IconButton icon="close" label={t('common.actions.close')} onPress={requestClose} />
          </Row>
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
        </View>
      </KeyboardAvoidingView>
    </RootModal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  tall: { flex: 1 },
  header: {
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingStart: spacing.screen,
    paddingEnd: spacing.sm,
  },
  titles: { paddingTop: spacing.sm },
  scroll: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingTop: spacing.md },
}));
