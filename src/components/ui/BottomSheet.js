import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  Pressable,
  useWindowDimensions,
} from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useReducedMotion from '../../hooks/useReducedMotion';
import { usePlatform } from '../../platform/PlatformContext';
import { createThemedStyles, durations, spacing } from '../../theme';
import ModalWrapper from './ModalWrapper';
import SheetPanel from './SheetPanel';
import ToastHost from './ToastHost';

// The library calls `onModalHide` before iOS has dismissed the modal, and that dismissal would also
// remove a picker or sheet that `onHidden` presents. Only iOS has `onDismiss`.
const getHiddenEventProps = onHidden =>
  Platform.OS === 'ios' ? { onDismiss: onHidden } : { onModalHide: onHidden };

/**
 * `children` scroll, and `footer` stays in view. iOS cannot present a modal while another one is
 * closing, so open a following sheet or a system picker from `onHidden`.
 */
const BottomSheet = ({
  isOpen,
  title,
  footer,
  onClose,
  onHidden,
  children,
}) => {
  const styles = useStyles();
  const { hasNativeAnimationDriver } = usePlatform();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  // The library reads a duration of 0 as its default of one second.
  const duration = isMotionReduced ? 1 : durations.medium;
  const navigation = useContext(NavigationContext);

  // A modal would stay above the screen that a notification opens.
  useEffect(
    () =>
      isOpen ? navigation?.addListener('blur', () => onClose()) : undefined,
    [isOpen, navigation, onClose],
  );

  return (
    <Modal
      isVisible={isOpen}
      aria-label={title}
      onBackButtonPress={onClose}
      {...getHiddenEventProps(onHidden)}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      // Without these, the backdrop keeps its size when a tablet rotates.
      deviceWidth={width}
      deviceHeight={height}
      // The default backdrop is a control without a name. A screen reader has the Close button.
      customBackdrop={
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={styles.backdrop}
        />
      }
      backdropOpacity={0.5}
      useNativeDriver={hasNativeAnimationDriver}
      statusBarTranslucent
      navigationBarTranslucent
      style={styles.modal}
    >
      <ModalWrapper>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
        >
          <SheetPanel title={title} footer={footer} onClose={onClose}>
            {children}
          </SheetPanel>
        </KeyboardAvoidingView>
        {/* A native modal covers the root's ToastHost. */}
        {isOpen && <ToastHost isAtTop />}
      </ModalWrapper>
    </Modal>
  );
};

const useStyles = createThemedStyles(colors => ({
  backdrop: { flex: 1, backgroundColor: colors.sheetBackdrop },
  modal: { margin: 0 },
  container: { flex: 1, pointerEvents: 'box-none' },
}));

export default BottomSheet;
