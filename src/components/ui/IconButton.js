import { createThemedStyles, radii, useTheme } from '../../theme';
import CountBadge from './CountBadge';
import Icon from './Icon';
import Touchable from './Touchable';

/** A round button. It is outlined, or filled with `tone`, or bare when `isPlain`. */
const IconButton = ({
  icon,
  label,
  tone,
  isPlain = false,
  isDisabled = false,
  badgeCount,
  onPress,
  ...touchableProps
}) => {
  const styles = useStyles();
  const { tones } = useTheme();
  const surfaceStyle = tone
    ? { backgroundColor: tones[tone].background }
    : styles.outlined;

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      {...touchableProps}
      style={[
        styles.button,
        !isPlain && surfaceStyle,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={24} color="textDefault" tone={tone} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  outlined: {
    backgroundColor: colors.cardBackground,
    borderWidth: 1,
    borderColor: colors.separatorLine,
  },
  disabled: { opacity: 0.35 },
  badge: { position: 'absolute', top: -3, right: -3 },
}));

export default IconButton;
