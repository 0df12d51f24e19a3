import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlatform } from '../../platform/PlatformContext';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { formatCalendarDate } from '../../utils/calendarDate';
import { Row, ThemedText, Touchable } from '../ui';

const DOT_SIZE = 6;

/** A day of DayStrip, with one dot for each time that is chosen on it. */
const DayButton = ({ date, chosenCount, isSelected, onPress }) => {
  const { t } = useTranslation('appointments');
  const styles = useStyles();
  const { haptics } = usePlatform();
  const color = isSelected ? 'textOnAction' : 'textDefault';

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={t('slots.dayLabel', {
        day: formatCalendarDate(date, 'weekdayDayAndMonth'),
        count: chosenCount,
      })}
      onPress={() => {
        haptics.trigger('selection');
        onPress(date);
      }}
      style={[styles.button, isSelected && styles.selectedButton]}
    >
      <ThemedText variant="small" weight="medium" color={color}>
        {formatCalendarDate(date, 'weekday')}
      </ThemedText>
      <ThemedText variant="title" color={color}>
        {formatCalendarDate(date, 'dayOfMonth')}
      </ThemedText>
      <Row gap="xs" style={styles.dots}>
        {Array.from({ length: chosenCount }, (_, index) => (
          <View
            key={index}
            style={[styles.dot, isSelected && styles.selectedDot]}
          />
        ))}
      </Row>
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
  button: {
    minHeight: sizes.dateTileHeight,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.cardBackground,
  },
  selectedButton: {
    borderColor: colors.actionFill,
    backgroundColor: colors.actionFill,
  },
  dots: { height: DOT_SIZE },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.actionFill,
  },
  selectedDot: { backgroundColor: colors.textOnAction },
}));

export default memo(DayButton);
