import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '../../constants';
import { useModalPresentation } from './useModalPresentation';

export interface ModalProps {
  isVisible: boolean;
  /** Asks the owner to set `isVisible` to false. */
  onClose: () => void;
  /** Runs once the modal is gone. Open the camera, a file picker or the share sheet from here. */
  onClosed?: () => void;
}

interface RootModalProps extends ModalProps {
  transition: 'slide' | 'fade';
  children: ReactNode;
}

const ENTER_DURATION_MS = 240;
const EXIT_DURATION_MS = 180;
// The window height excludes Android's system bars, which the backdrop must cover too.
const SYSTEM_BARS_HEIGHT = 200;

/** The only user of react-native-modal. It keeps showing its last children while it closes. */
export function RootModal({
  isVisible,
  onClose,
  onClosed,
  transition,
  children,
}: RootModalProps): ReactElement | null {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const isSliding = !useReducedMotion() && transition === 'slide';
  const { isMounted, isPresented, setIsOnScreen } = useModalPresentation(isVisible);
  const lastVisibleChildren = useRef(children);
  useEffect(() => {
    if (isVisible) lastVisibleChildren.current = children;
  });
  if (!isMounted) return null;

  // Screen readers skip the backdrop: every modal has a Close button.
  const backdrop = (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={onClose}
      style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
    />
  );

  return (
    <Modal
      isVisible={isPresented}
      animationIn={isSliding ? 'slideInUp' : 'fadeIn'}
      animationOut={isSliding ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={ENTER_DURATION_MS}
      animationOutTiming={EXIT_DURATION_MS}
      backdropTransitionInTiming={ENTER_DURATION_MS}
      backdropTransitionOutTiming={EXIT_DURATION_MS}
      customBackdrop={backdrop}
      backdropOpacity={0.55}
      deviceHeight={height + SYSTEM_BARS_HEIGHT}
      statusBarTranslucent
      onBackButtonPress={onClose}
      onModalWillShow={() => setIsOnScreen(true)}
      onModalHide={() => {
        setIsOnScreen(false);
        onClosed?.();
      }}
      style={[styles.modal, !isVisible && styles.closing]}
    >
      {isVisible ? children : lastVisibleChildren.current}
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0, justifyContent: 'flex-end' },
  backdrop: { flex: 1 },
  closing: { pointerEvents: 'none' },
});
