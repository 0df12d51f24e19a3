import { Animated, View } from 'react-native';
import useAnimatedNumber from '../../hooks/useAnimatedNumber';
import { usePlatform } from '../../platform/PlatformContext';
import { createThemedStyles, radii } from '../../theme';
import ListRow from './ListRow';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 4;

/** A ListRow that is one switch, so the whole row is the touch target. */
const SwitchRow = ({ value, onChange, ...rowProps }) => {
  const styles = useStyles();
  const { haptics } = usePlatform();
  const translateX = useAnimatedNumber(value ? THUMB_TRAVEL : 0);

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => {
        haptics.trigger('selection');
        onChange(!value);
      }}
      trailing={
        <View style={[styles.track, value && styles.activeTrack]}>
          <Animated.View
            style={[styles.thumb, { transform: [{ translateX }] }]}
          />
        </View>
      }
    />
  );
};

const useStyles = createThemedStyles(colors => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.round,
    backgroundColor: colors.controlBorder,
  },
  activeTrack: { backgroundColor: colors.actionFill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.cardBackground,
  },
}));

export default SwitchRow;
