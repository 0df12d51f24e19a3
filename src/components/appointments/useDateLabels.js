import useClinicTime from '../../hooks/useClinicTime';
import { formatCalendarDate } from '../../utils/calendarDate';

/** The clinic's date at `instant`. `detail` is the weekday, or the year if that is not this one. */
const useDateLabels = instant => {
  const { getCalendarDate } = useClinicTime();
  const date = getCalendarDate(instant);
  const year = date.slice(0, 4);

  return {
    month: formatCalendarDate(date, 'month'),
    day: formatCalendarDate(date, 'dayOfMonth'),
    detail: getCalendarDate().startsWith(year)
      ? formatCalendarDate(date, 'weekday')
      : year,
  };
};

export default useDateLabels;
