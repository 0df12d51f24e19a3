import { memo } from 'react';
import useIsNarrowLayout from '../../hooks/useIsNarrowLayout';
import { findDayAction } from '../../utils/frontDesk';
import StaffVisitCard from '../frontDesk/StaffVisitCard';
import useIsVisitToday from '../frontDesk/useIsVisitToday';
import AttendanceNote from './AttendanceNote';
import DayActionButton from './DayActionButton';

const DayVisitCard = ({ appointment, now }) => {
  const isNarrowLayout = useIsNarrowLayout();
  const action = findDayAction(appointment, useIsVisitToday(appointment), now);
  const button = action && (
    <DayActionButton appointment={appointment} action={action} />
  );

  return (
    <StaffVisitCard
      variant={appointment.arrivedOnOtherDay ? 'queue' : 'day'}
      appointment={appointment}
      note={<AttendanceNote appointment={appointment} now={now} />}
      trailing={!isNarrowLayout && button}
      footer={isNarrowLayout && button}
    />
  );
};

export default memo(DayVisitCard);
