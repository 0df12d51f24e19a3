import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { sizes } from '../../theme';
import { formatShortName } from '../../utils/names';
import StaffVisitCard from '../frontDesk/StaffVisitCard';
import useIsVisitToday from '../frontDesk/useIsVisitToday';
import { Button, ShortcutTile } from '../ui';
import AttendanceNote from './AttendanceNote';

// Window widths at a font scale of 1.
const MIN_WIDTH_FOR_TILE = 360;
const MIN_WIDTH_FOR_INLINE_BUTTON = 600;

/** Returns the StaffVisitCard props that show the action in the space that `width` leaves. */
const buildActionSlots = (actionProps, width) => {
  const button = <Button variant="tonal" size="compact" {...actionProps} />;
  if (width >= MIN_WIDTH_FOR_INLINE_BUTTON) {
    return { trailing: button };
  }
  if (width < MIN_WIDTH_FOR_TILE) {
    return { footer: button };
  }
  return {
    trailing: (
      <View style={styles.tile}>
        <ShortcutTile tone="success" {...actionProps} />
      </View>
    ),
  };
};

/** A visit in the day's list. One of today's has a Mark arrived button. */
const DayVisitCard = ({ appointment, now, quickActions }) => {
  const { t } = useTranslation('frontDesk');
  const { width, fontScale } = useWindowDimensions();
  const isToday = useIsVisitToday(appointment);
  const canMarkArrived =
    isToday && appointment.allowedActions.includes('arrive');
  const actionProps = {
    ...quickActions.getActionProps('arrive', appointment),
    'aria-label': t('common:field.labelWithValue', {
      label: t('actions.arrive'),
      value: formatShortName(appointment.patient),
    }),
  };

  return (
    <StaffVisitCard
      variant={appointment.arrivedOnOtherDay ? 'queue' : 'day'}
      appointment={appointment}
      note={<AttendanceNote appointment={appointment} now={now} />}
      {...(canMarkArrived && buildActionSlots(actionProps, width / fontScale))}
    />
  );
};

const styles = StyleSheet.create({
  tile: { width: sizes.shortcutTile, minHeight: sizes.dateTileHeight },
});

export default DayVisitCard;
