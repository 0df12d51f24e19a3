import { usePlatform } from '../../platform/PlatformContext';
import { createThemedStyles, sizes, spacing } from '../../theme';
import Column from './Column';
import Icon from './Icon';
import ThemedText from './ThemedText';
import Touchable from './Touchable';
import useInputStyles from './useInputStyles';

const INDICATOR_ICONS = {
  radio: { selected: 'check-circle', unselected: 'circle-outline' },
  checkbox: {
    selected: 'checkbox-marked',
    unselected: 'checkbox-blank-outline',
  },
};

/** `role` is 'radio' or 'checkbox'. */
const OptionButton = ({
  role = 'radio',
  label,
  description,
  isSelected,
  isCentered = false,
  onPress,
}) => {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const { haptics } = usePlatform();

  return (
    <Touchable
      role={role}
      aria-label={description ? `${label} ${description}` : label}
      aria-checked={isSelected}
      onPress={() => {
        haptics.trigger('selection');
        onPress();
      }}
      style={[
        inputStyles.frame,
        styles.option,
        isCentered && styles.centered,
        isSelected && [inputStyles.activeFrame, styles.selected],
      ]}
    >
      <Icon
        name={INDICATOR_ICONS[role][isSelected ? 'selected' : 'unselected']}
        size={20}
        color={isSelected ? 'textAccent' : 'controlBorder'}
      />
      <Column style={styles.labels}>
        <ThemedText
          weight={isSelected ? 'semibold' : 'medium'}
          color={isSelected ? 'textAccent' : 'textDefault'}
        >
          {label}
        </ThemedText>
        {Boolean(description) && (
          <ThemedText variant="small" color="textSubtle">
            {description}
          </ThemedText>
        )}
      </Column>
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
  option: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  centered: { justifyContent: 'center' },
  selected: { backgroundColor: colors.accentBackground },
  labels: { flexShrink: 1 },
}));

export default OptionButton;
