import { StyleSheet } from 'react-native';
import useClinicTime from '../../hooks/useClinicTime';
import {
  FIXED_SHAPE_MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  useTheme,
} from '../../theme';
import { formatCalendarDate } from '../../utils/calendarDate';
import { Column, ThemedText } from '../ui';

/** The clinic's date at `instant`. It is hidden from screen readers, so its row must name the date. */
const DateTile = ({ instant, tone = 'accent' }) => {
  const { tones } = useTheme();
  const { getCalendarDate } = useClinicTime();
  const date = getCalendarDate(instant);
  const year = date.slice(0, 4);
  const textProps = { tone, maxFontSizeMultiplier: FIXED_SHAPE_MAX_FONT_SCALE };

  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={[styles.tile, { backgroundColor: tones[tone].background }]}
    >
      <ThemedText variant="chip" style={styles.month} {...textProps}>
        {formatCalendarDate(date, 'month')}
      </ThemedText>
      <ThemedText variant="title" {...textProps}>
        {formatCalendarDate(date, 'dayOfMonth')}
      </ThemedText>
      <ThemedText variant="chip" {...textProps}>
        {getCalendarDate().startsWith(year)
          ? formatCalendarDate(date, 'weekday')
          : year}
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
