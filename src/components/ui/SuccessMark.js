import { Animated, View } from 'react-native';
import useAnimatedNumber from '../../hooks/useAnimatedNumber';
import { createThemedStyles, durations, radii } from '../../theme';
import IconTile from './IconTile';

/** The ringed check mark that confirms a finished task. */
const SuccessMark = ({ size = 160 }) => {
  const styles = useStyles();
  const scale = useAnimatedNumber(1, {
    initialValue: 0.5,
    duration: durations.medium,
  });
  const ringWidth = size * 0.1;

  return (
    <Animated.View
      style={[styles.outerRing, { padding: ringWidth, transform: [{ scale }] }]}
    >
      <View style={[styles.innerRing, { padding: ringWidth }]}>
        <IconTile
          isRound
          icon="check-bold"
          tone="Arrived"
          size={size - 4 * ringWidth}
        />
      </View>
    </Animated.View>
  );
};

const useStyles = createThemedStyles(colors => ({
  outerRing: {
    alignSelf: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.cardBackground,
  },
  innerRing: {
    borderRadius: radii.round,
    backgroundColor: colors.successBackground,
  },
}));

export default SuccessMark;
