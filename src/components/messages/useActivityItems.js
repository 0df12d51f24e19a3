import { useMemo } from 'react';
import useClinicTime from '../../hooks/useClinicTime';
import { buildActivityItems } from '../../utils/messages';

const memoizeByArgument = computeValue => {
  const valuesByArgument = new Map();
  return argument => {
    if (!valuesByArgument.has(argument)) {
      valuesByArgument.set(argument, computeValue(argument));
    }
    return valuesByArgument.get(argument);
  };
};

/** Returns the list items of `messages`, grouped by the clinic's days. */
const useActivityItems = messages => {
  const { getCalendarDate } = useClinicTime();
  // Time zone conversion is slow on Hermes, and each change regroups every loaded message.
  const getSentDate = useMemo(
    () => memoizeByArgument(getCalendarDate),
    [getCalendarDate],
  );
  return useMemo(
    () => messages && buildActivityItems(messages, getSentDate),
    [messages, getSentDate],
  );
};

export default useActivityItems;
