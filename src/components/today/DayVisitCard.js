import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import useIsNarrowLayout from '../../hooks/useIsNarrowLayout';
import useIsWideLayout from '../../hooks/useIsWideLayout';
import { sizes } from '../../theme';
import { formatShortName } from '../../utils/names';
import StaffVisitCard from '../frontDesk/StaffVisitCard';
import useIsVisitToday from '../frontDesk/useIsVisitToday';
import { Button, ShortcutTile } from '../ui';
import AttendanceNote from './AttendanceNote';

/** Returns the StaffVisitCard props that show the action in the space that the window leaves. */
const useActionSlots = actionProps => {
  const { fontScale } = useWindowDimensions();
  const isWideLayout = useIsWideLayout();
  const isNarrowLayout = useIsNarrowLayout();
  const button = <Button variant="tonal" size="compact" {...actionProps} />;
  if (isWideLayout) {
    return { trailing: button };
  }
  if (isNarrowLayout) {
    return { footer: button };
  }
  return {
    trailing: (
      <View
        style={{
          width: sizes.shortcutTile * fontScale,
          minHeight: sizes.dateTileHeight,
        }}
      >
        <ShortcutTile tone="success" {...actionProps} />
      </View>
    ),
  };
};

/** A visit in the day's list. One of today's has a Mark arrived button. */
const DayVisitCard = ({ appointment, now, quickActions }) => {
  const { t } = useTranslation('frontDesk');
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
  const actionSlots = useActionSlots(actionProps);

  return (
    <StaffVisitCard
      variant={appointment.arrivedOnOtherDay ? 'queue' : 'day'}
      appointment={appointment}
      note={<AttendanceNote appointment={appointment} now={now} />}
      {...(canMarkArrived && actionSlots)}
    />
  );
};

export default DayVisitCard;
