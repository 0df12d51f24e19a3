import { useMemo } from 'react';
import useClinicTime from '../../hooks/useClinicTime';
import { memoizeByArguments } from '../../utils/memoize';
import { buildActivityItems } from '../../utils/messages';

/** Returns the list items of `messages`, grouped by the clinic's days. */
const useActivityItems = messages => {
  const { getCalendarDate } = useClinicTime();
  // Time zone conversion is slow on Hermes, and each change regroups every loaded message.
  const getSentDate = useMemo(
    () => memoizeByArguments(getCalendarDate),
    [getCalendarDate],
  );
  return useMemo(
    () => messages && buildActivityItems(messages, getSentDate),
    [messages, getSentDate],
  );
};

export default useActivityItems;
