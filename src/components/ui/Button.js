import { ActivityIndicator } from 'react-native';
import {
  createThemedStyles,
  radii,
  sizes,
  spacing,
  useTheme,
} from '../../theme';
import Decoration from './Decoration';
import Icon from './Icon';
import ThemedText from './ThemedText';
import Touchable from './Touchable';

const LABEL_COLORS = {
  primary: 'textOnAction',
  outline: 'textAccent',
  tonal: 'textAccent',
  text: 'textAccent',
  neutral: 'textDefault',
  danger: 'textOnDanger',
  dangerTonal: 'textDanger',
  disabled: 'textOnDisabled',
};

/**
 * `variant` is a key of LABEL_COLORS. `size` is 'regular', 'compact', 'pill', or 'inline' for a
 * text link without side padding. A busy button shows a spinner and ignores taps.
 */
const Button = ({
  label,
  icon,
  variant = 'primary',
  size = 'regular',
  isBusy = false,
  isDisabled = false,
  onPress,
  style,
  ...touchableProps
}) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const appearance = isDisabled ? 'disabled' : variant;
  const labelColor = LABEL_COLORS[appearance];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      {...touchableProps}
      style={[styles.button, styles[appearance], styles[size], style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {!isBusy && icon && (
        <Decoration>
          <Icon name={icon} size={20} color={labelColor} />
        </Decoration>
      )}
      <ThemedText weight="semibold" align="center" color={labelColor}>
        {label}
      </ThemedText>
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  regular: { minHeight: sizes.control },
  compact: { paddingHorizontal: spacing.md },
  pill: { borderRadius: radii.round },
  inline: { paddingHorizontal: 0, gap: spacing.xs },
  primary: { backgroundColor: colors.actionFill },
  outline: {
    backgroundColor: colors.cardBackground,
    borderWidth: 1,
    borderColor: colors.controlBorderActive,
  },
  tonal: { backgroundColor: colors.accentBackground },
  neutral: {
    backgroundColor: colors.cardBackground,
    borderWidth: 1,
    borderColor: colors.separatorLine,
  },
  danger: { backgroundColor: colors.dangerFill },
  dangerTonal: { backgroundColor: colors.dangerBackground },
  disabled: { backgroundColor: colors.disabledFill },
}));

export default Button;
