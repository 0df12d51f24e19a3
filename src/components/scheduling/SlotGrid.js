import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import useClinicTime from '../../hooks/useClinicTime';
import { usePlatform } from '../../platform/PlatformContext';
import { enqueueToast } from '../../store/toastStore';
import { maxWidths, spacing } from '../../theme';
import { formatCalendarDate } from '../../utils/calendarDate';
import { Column, FieldMessage } from '../ui';
import SlotButton from './SlotButton';

const MAX_COLUMN_COUNT = 3;
/** The width of "10:00 AM" at a font scale of 1, and of the padding and borders around it. */
const LABEL_WIDTH = 74;
const FRAME_WIDTH = 20;

const getColumnCount = ({ width, fontScale }) => {
  const gridWidth = Math.min(width - 2 * spacing.lg, maxWidths.form);
  const minCellWidth = LABEL_WIDTH * fontScale + FRAME_WIDTH;
  const fittingCount = Math.floor(gridWidth / minCellWidth);
  return Math.min(Math.max(fittingCount, 1), MAX_COLUMN_COUNT);
};

/** The times of one `day`. `value` lists the chosen instants of every day. */
const SlotGrid = ({ day, value, maxCount, onChange }) => {
  const { t } = useTranslation('appointments');
  const { haptics } = usePlatform();
  const { formatInstant, getZoneLabel } = useClinicTime();
  const columnCount = getColumnCount(useWindowDimensions());
  // Just under 100% in total, so that rounding cannot wrap the last cell of a row.
  const cellWidth = `${99.9 / columnCount}%`;
  const isMultiple = maxCount > 1;
  const zone = getZoneLabel(day.slots.at(-1));

  const toggleSlot = slot => {
    haptics.trigger('selection');
    if (!isMultiple) {
      onChange([slot]);
    } else if (value.includes(slot)) {
      onChange(value.filter(chosenSlot => chosenSlot !== slot));
    } else if (value.length < maxCount) {
      onChange([...value, slot]);
    } else {
      enqueueToast({
        message: t('slots.limitReached', { count: maxCount }),
        icon: 'information-outline',
      });
    }
  };

  return (
    <Column gap="md">
      <FieldMessage hint={zone && t('slots.zoneHint', { zone })} />
      <View
        role={isMultiple ? 'group' : 'radiogroup'}
        aria-label={formatCalendarDate(day.date, 'longDay')}
        style={styles.grid}
      >
        {day.slots.map(slot => (
          <View key={slot} style={[styles.cell, { width: cellWidth }]}>
            <SlotButton
              role={isMultiple ? 'checkbox' : 'radio'}
              label={formatInstant(slot, 'time')}
              isSelected={value.includes(slot)}
              rank={isMultiple ? value.indexOf(slot) + 1 : 0}
              onPress={() => toggleSlot(slot)}
            />
          </View>
        ))}
      </View>
    </Column>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { paddingHorizontal: spacing.xs, paddingVertical: 5 },
});

export default SlotGrid;
