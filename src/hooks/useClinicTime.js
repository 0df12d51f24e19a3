import { usePlatform } from '../platform/PlatformContext';
import { useSessionStore } from '../store/sessionStore';
import { createClinicTime } from '../utils/clinicTime';
import { memoizeByArguments } from '../utils/memoize';

// All components share one instance, and with it the zone's abbreviations.
const getClinicTime = memoizeByArguments(createClinicTime);

/** Time functions for the user's clinic, or for the device's zone when no clinic is linked. */
const useClinicTime = () => {
  const deviceTimeZone = usePlatform().device.getTimeZone();
  const timeZone = useSessionStore(state => state.session?.user.timezone);
  return getClinicTime(timeZone ?? deviceTimeZone, deviceTimeZone);
};

export default useClinicTime;
