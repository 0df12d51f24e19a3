import { useTranslation } from 'react-i18next';
import useClinicTime from '../../hooks/useClinicTime';
import { usePlatform } from '../../platform/PlatformContext';
import { enqueueToast } from '../../store/toastStore';
import { getStartTime } from '../../utils/appointments';
import { formatShortName } from '../../utils/names';

/** Returns a mutation's `onSuccess`, which confirms the `action` with a haptic and a toast. */
const useSuccessFeedback = () => {
  const { t } = useTranslation('frontDesk');
  const { haptics } = usePlatform();
  const { formatVisitTime } = useClinicTime();

  return (appointment, { action }, toastOptions) => {
    haptics.trigger('success');
    enqueueToast({
      message: t(`success.${action}`, {
        name: formatShortName(appointment.patient),
        time: formatVisitTime(getStartTime(appointment)),
      }),
      ...toastOptions,
    });
  };
};

export default useSuccessFeedback;
