import { createThemedStyles, sizes, spacing } from '../../theme';
import { ThemedText, Touchable, useInputStyles } from '../ui';
import RankBadge from './RankBadge';

/** A time of SlotGrid. A `rank` above 0 shows as a badge on its corner. */
const SlotButton = ({ role, label, isSelected, rank, onPress }) => {
  const styles = useStyles();
  const inputStyles = useInputStyles();

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        inputStyles.frame,
        styles.button,
        isSelected && [inputStyles.activeFrame, styles.selectedButton],
      ]}
    >
      <ThemedText
        align="center"
        weight={isSelected ? 'semibold' : 'medium'}
        color={isSelected ? 'textAccent' : 'textDefault'}
      >
        {label}
      </ThemedText>
      {rank > 0 && <RankBadge rank={rank} style={styles.badge} />}
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
  button: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
  selectedButton: { backgroundColor: colors.accentBackground },
  badge: { position: 'absolute', top: -8, right: -6 },
}));

export default SlotButton;
