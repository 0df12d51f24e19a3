import { View } from 'react-native';
import { usePlatform } from '../../platform/PlatformContext';
import { createThemedStyles, radii, spacing } from '../../theme';
import ThemedText from './ThemedText';
import Touchable from './Touchable';

/** Each of `segments` is `{ value, label }`. */
const SegmentedControl = ({ segments, value, onChange }) => {
  const styles = useStyles();
  const { haptics } = usePlatform();

  return (
    <View role="tablist" style={styles.track}>
      {segments.map(segment => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => {
              haptics.trigger('selection');
              onChange(segment.value);
            }}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <ThemedText
              weight="semibold"
              align="center"
              color={isSelected ? 'textOnAction' : 'textDefault'}
            >
              {segment.label}
            </ThemedText>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.control + spacing.xs,
    backgroundColor: colors.disabledFill,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.control,
  },
  selectedSegment: { backgroundColor: colors.actionFill },
}));

export default SegmentedControl;
