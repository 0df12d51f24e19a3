import { useMemo } from 'react';
import { usePlatform } from '../platform/PlatformContext';
import { useSessionStore } from '../store/sessionStore';
import { createClinicTime } from '../utils/clinicTime';

/** Time functions for the user's clinic, or for the device's zone when no clinic is linked. */
const useClinicTime = () => {
  const deviceTimeZone = usePlatform().device.getTimeZone();
  const timeZone = useSessionStore(state => state.session?.user.timezone);
  return useMemo(
    () => createClinicTime(timeZone ?? deviceTimeZone, deviceTimeZone),
    [timeZone, deviceTimeZone],
  );
};

export default useClinicTime;
