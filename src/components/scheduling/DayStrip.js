import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, useWindowDimensions } from 'react-native';
import { sizes, spacing } from '../../theme';
import DayButton from './DayButton';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50 };

const getDayKey = day => day.date;

/** A horizontal list of `days`. `ref` is the FlatList's. */
const DayStrip = ({
  ref,
  days,
  selectedDay,
  chosenSlots,
  onSelectDate,
  onVisibleDatesChange,
}) => {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [initialIndex] = useState(() => days.indexOf(selectedDay));
  const cellWidth = sizes.dateTileWidth * Math.max(fontScale, 1) + spacing.sm;
  const reportVisibleDates = useCallback(
    ({ viewableItems }) =>
      onVisibleDatesChange(viewableItems.map(({ item }) => item.date)),
    [onVisibleDatesChange],
  );

  return (
    <FlatList
      ref={ref}
      horizontal
      role="tablist"
      aria-label={t('field.day')}
      data={days}
      keyExtractor={getDayKey}
      initialScrollIndex={initialIndex}
      getItemLayout={(_days, index) => ({
        index,
        length: cellWidth,
        offset: cellWidth * index,
      })}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={reportVisibleDates}
      renderItem={({ item: day }) => (
        <View style={[styles.cell, { width: cellWidth }]}>
          <DayButton
            date={day.date}
            chosenCount={
              chosenSlots.filter(slot => day.slots.includes(slot)).length
            }
            isSelected={day === selectedDay}
            onPress={onSelectDate}
          />
        </View>
      )}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  // The days scroll through the parent's gutter.
  strip: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { paddingLeft: spacing.lg, paddingRight: spacing.sm },
  cell: { paddingRight: spacing.sm },
});

export default DayStrip;
