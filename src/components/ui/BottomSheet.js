import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useReducedMotion from '../../hooks/useReducedMotion';
import {
  createThemedStyles,
  durations,
  maxWidths,
  radii,
  spacing,
} from '../../theme';
import IconButton from './IconButton';
import ModalWrapper from './ModalWrapper';
import Row from './Row';
import ThemedText from './ThemedText';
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
  const { t } = useTranslation();
  const styles = useStyles();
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
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      {...getHiddenEventProps(onHidden)}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      backdropOpacity={0.5}
      useNativeDriver={!isMotionReduced}
      statusBarTranslucent
      navigationBarTranslucent
      style={styles.modal}
    >
      <ModalWrapper>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
        >
          <View
            onAccessibilityEscape={onClose}
            style={[
              styles.sheet,
              { paddingBottom: Math.max(insets.bottom, spacing.lg) },
            ]}
          >
            <Row justify="space-between" style={styles.header}>
              <ThemedText role="heading" variant="heading">
                {title}
              </ThemedText>
              <IconButton
                icon="close"
                tone="neutral"
                label={t('actions.close')}
                onPress={onClose}
              />
            </Row>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            {footer && <View style={styles.footer}>{footer}</View>}
          </View>
        </KeyboardAvoidingView>
        {/* A native modal covers the root's ToastHost. */}
        {isOpen && <ToastHost />}
      </ModalWrapper>
    </Modal>
  );
};

const useStyles = createThemedStyles(colors => ({
  modal: { margin: 0 },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: maxWidths.form,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.sheetBackground,
  },
  header: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
  },
}));

export default BottomSheet;
