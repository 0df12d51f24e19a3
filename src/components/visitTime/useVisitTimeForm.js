import { useForm } from 'react-hook-form';
import useClinicTime from '../../hooks/useClinicTime';
import { getStartTime } from '../../utils/appointments';
import { isValidCalendarDate } from '../../utils/calendarDate';
import { normalizeDateInput } from '../../utils/dateInput';
import { resolveSchedule } from '../../utils/schedule';

/**
 * The form of VisitTimeForm. It starts with the location, provider and date of any `appointment`.
 * `timeFields` holds the chosen `locationId`, `providerId` and `scheduledAt`, each '' until set.
 */
const useVisitTimeForm = (organisation, appointment) => {
  const { convertToInstant, getCalendarDate } = useClinicTime();
  const form = useForm({
    defaultValues: {
      ...resolveSchedule(organisation, appointment),
      reason: '',
      timeMode: 'free',
      scheduledAt: '',
      customDate: getCalendarDate(appointment && getStartTime(appointment)),
      customTime: '',
    },
  });
  const {
    locationId,
    providerId,
    timeMode,
    scheduledAt,
    customDate,
    customTime,
  } = form.watch();

  const resolveCustomInstant = () => {
    const calendarDate = normalizeDateInput(customDate);
    return isValidCalendarDate(calendarDate) && customTime
      ? convertToInstant(calendarDate, customTime)
      : '';
  };

  return {
    form,
    timeFields: {
      locationId,
      providerId,
      scheduledAt: timeMode === 'free' ? scheduledAt : resolveCustomInstant(),
    },
  };
};

export default useVisitTimeForm;
