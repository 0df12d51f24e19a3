import { useState } from 'react';
import { Keyboard } from 'react-native';
import { usePlatform } from '../../platform/PlatformContext';

/**
 * `checkAndSubmit` validates `form`, then calls `onConflict` if `conflictsQuery` has items and
 * `submitForm` otherwise. It refetches, because a form can be submitted before the items load.
 */
const useConflictCheck = (form, conflictsQuery, { onConflict, submitForm }) => {
  const { haptics } = usePlatform();
  const [isChecking, setIsChecking] = useState(false);

  const checkConflicts = async () => {
    Keyboard.dismiss();
    setIsChecking(true);
    const { data } = await conflictsQuery.refetch();
    setIsChecking(false);
    return data?.items.length > 0 ? onConflict() : submitForm();
  };

  return {
    isChecking,
    checkAndSubmit: form.handleSubmit(checkConflicts, () =>
      haptics.trigger('error'),
    ),
  };
};

export default useConflictCheck;
