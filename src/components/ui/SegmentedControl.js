import { View } from 'react-native';
import useIsNarrowLayout from '../../hooks/useIsNarrowLayout';
import { usePlatform } from '../../platform/PlatformContext';
import {
  HEADER_MAX_FONT_SCALE,
  createThemedStyles,
  radii,
  spacing,
} from '../../theme';
import ThemedText from './ThemedText';
import Touchable from './Touchable';

/** Each of `segments` is `{ value, label }`. */
const SegmentedControl = ({ segments, value, onChange }) => {
  const styles = useStyles();
  const { haptics } = usePlatform();
  const isNarrow = useIsNarrowLayout();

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
            style={[
              styles.segment,
              isNarrow ? styles.labelWidth : styles.equalWidth,
              isSelected && styles.selectedSegment,
            ]}
          >
            <ThemedText
              maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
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
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: radii.control + spacing.xs,
    backgroundColor: colors.disabledFill,
  },
  segment: {
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.control,
  },
  equalWidth: { flex: 1 },
  labelWidth: { flexGrow: 1 },
  selectedSegment: { backgroundColor: colors.actionFill },
}));

export default SegmentedControl;
