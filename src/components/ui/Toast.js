import { useTranslation } from 'react-i18next';
import { Animated } from 'react-native';
import useAnimatedNumber from '../../hooks/useAnimatedNumber';
import useAnnouncement from '../../hooks/useAnnouncement';
import { dismissToast } from '../../store/toastStore';
import {
  boxShadows,
  createThemedStyles,
  maxWidths,
  radii,
  sizes,
  spacing,
} from '../../theme';
import Icon from './Icon';
import ThemedText from './ThemedText';
import Touchable from './Touchable';

const Toast = ({ toast }) => {
  const { message, icon = 'check-circle', action } = toast;
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useAnimatedNumber(1, { initialValue: 0 });
  useAnnouncement(message);

  const runAction = () => {
    dismissToast();
    action.onPress();
  };

  return (
    <Animated.View
      role="alert"
      testID="toast"
      style={[
        styles.toast,
        action ? styles.interactive : styles.passive,
        { opacity },
      ]}
    >
      <Icon name={icon} color="textOnInverse" />
      <ThemedText weight="medium" color="textOnInverse" style={styles.message}>
        {message}
      </ThemedText>
      {action && (
        <>
          <Touchable onPress={runAction} style={styles.button}>
            <ThemedText weight="bold" color="textOnInverse">
              {action.label}
            </ThemedText>
          </Touchable>
          <Touchable
            aria-label={t('actions.dismiss')}
            onPress={dismissToast}
            style={styles.button}
          >
            <Icon name="close" color="textOnInverse" />
          </Touchable>
        </>
      )}
    </Animated.View>
  );
};

const useStyles = createThemedStyles(colors => ({
  toast: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    maxWidth: maxWidths.form,
    minHeight: sizes.control,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.inverseBackground,
    boxShadow: boxShadows.floating,
  },
  interactive: { flexGrow: 1 },
  passive: { pointerEvents: 'none' },
  message: { flexGrow: 1, padding: spacing.md },
  button: { alignItems: 'center', justifyContent: 'center' },
}));

export default Toast;
