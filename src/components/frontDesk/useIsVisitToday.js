import useClinicTime from '../../hooks/useClinicTime';

/** Whether `appointment` is booked for, or its patient arrived on, the clinic's current date. */
const useIsVisitToday = ({ scheduledAt, arrivedAt }) => {
  const { getCalendarDate } = useClinicTime();
  const today = getCalendarDate();
  return [scheduledAt, arrivedAt].some(
    instant => instant && getCalendarDate(instant) === today,
  );
};

export default useIsVisitToday;
