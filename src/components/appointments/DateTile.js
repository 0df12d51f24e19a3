import { StyleSheet } from 'react-native';
import {
  FIXED_SHAPE_MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  useTheme,
} from '../../theme';
import { Column, ThemedText } from '../ui';
import useDateLabels from './useDateLabels';

/** The clinic's date at `instant`. It is hidden from screen readers, so its row must name the date. */
const DateTile = ({ instant, tone = 'accent' }) => {
  const { tones } = useTheme();
  const { month, day, detail } = useDateLabels(instant);
  const textProps = { tone, maxFontSizeMultiplier: FIXED_SHAPE_MAX_FONT_SCALE };

  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={[styles.tile, { backgroundColor: tones[tone].background }]}
    >
      <ThemedText variant="chip" style={styles.month} {...textProps}>
        {month}
      </ThemedText>
      <ThemedText variant="title" {...textProps}>
        {day}
      </ThemedText>
      <ThemedText variant="chip" {...textProps}>
        {detail}
      </ThemedText>
    </Column>
  );
};

const styles = StyleSheet.create({
  tile: {
    width: sizes.dateTileWidth,
    minHeight: sizes.dateTileHeight,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  month: { textTransform: 'uppercase' },
});

export default DateTile;
