import { useState } from 'react';
import useClinicTime from '../../hooks/useClinicTime';
import useCurrentTime from '../../hooks/useCurrentTime';
import { addCalendarDays } from '../../utils/calendarDate';

/** The date on show. While that is the current date, it advances at the clinic's midnight. */
const useSelectedDay = () => {
  const today = useClinicTime().getCalendarDate(useCurrentTime());
  const [otherDate, setOtherDate] = useState(null);
  const date = otherDate ?? today;
  const selectDate = nextDate =>
    setOtherDate(nextDate === today ? null : nextDate);

  return {
    date,
    isToday: date === today,
    selectDate,
    selectToday: () => selectDate(today),
    shiftDate: dayCount => selectDate(addCalendarDays(date, dayCount)),
  };
};

export default useSelectedDay;
