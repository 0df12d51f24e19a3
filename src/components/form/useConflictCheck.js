import { Keyboard } from 'react-native';
import { usePlatform } from '../../platform/PlatformContext';

/**
 * Returns a handler that validates `form`, then calls `onConflict` if `conflictsQuery` has items
 * and `submitForm` otherwise. It refetches, because a form can be submitted before the items load.
 */
const useConflictCheck = (form, conflictsQuery, { onConflict, submitForm }) => {
  const { haptics } = usePlatform();

  const checkConflicts = async () => {
    Keyboard.dismiss();
    const { data } = await conflictsQuery.refetch();
    return data?.items.length > 0 ? onConflict() : submitForm();
  };

  return form.handleSubmit(checkConflicts, () => haptics.trigger('error'));
};

export default useConflictCheck;
