import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import useClinicTime from '../../hooks/useClinicTime';
import { usePlatform } from '../../platform/PlatformContext';
import { enqueueToast } from '../../store/toastStore';
import { spacing } from '../../theme';
import { formatCalendarDate } from '../../utils/calendarDate';
import { Column, FieldMessage } from '../ui';
import SlotButton from './SlotButton';

const MAX_THREE_COLUMN_FONT_SCALE = 1.2;

/** The times of one `day`. `value` lists the chosen instants of every day. */
const SlotGrid = ({ day, value, maxCount, onChange }) => {
  const { t } = useTranslation('appointments');
  const { haptics } = usePlatform();
  const { formatInstant, getZoneLabel } = useClinicTime();
  const { fontScale } = useWindowDimensions();
  const cellWidth = fontScale > MAX_THREE_COLUMN_FONT_SCALE ? '50%' : '33.3%';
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
