import { View } from 'react-native';
import { createThemedStyles, radii } from '../../theme';

/** `fraction` is from 0 to 1. */
const ProgressBar = ({ label, fraction }) => {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  track: { borderRadius: radii.round, backgroundColor: colors.disabledFill },
  fill: {
    height: 8,
    borderRadius: radii.round,
    backgroundColor: colors.actionFill,
  },
}));

export default ProgressBar;
