import { useTranslation } from 'react-i18next';
import useClinicTime from '../../hooks/useClinicTime';
import useSuccessToast from '../../hooks/useSuccessToast';
import { getStartTime } from '../../utils/appointments';
import { formatShortName } from '../../utils/names';

/** Returns a mutation's `onSuccess`, which confirms `variables.action` with a haptic and a toast. */
const useSuccessFeedback = () => {
  const { t } = useTranslation('frontDesk');
  const showSuccessToast = useSuccessToast();
  const { formatVisitTime } = useClinicTime();

  return (appointment, variables, toastOptions) =>
    showSuccessToast(
      t(`success.${variables.action}`, {
        context:
          variables.appointment?.notificationsEnabled === false
            ? 'noPush'
            : undefined,
        name: formatShortName(appointment.patient),
        time: formatVisitTime(getStartTime(appointment)),
      }),
      toastOptions,
    );
};

export default useSuccessFeedback;
