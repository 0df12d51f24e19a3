import { usePlatform } from '../platform/PlatformContext';
import { enqueueToast } from '../store/toastStore';

/** Returns a function that confirms a finished action with a haptic and the toast `message`. */
const useSuccessToast = () => {
  const { haptics } = usePlatform();
  return message => {
    haptics.trigger('success');
    enqueueToast({ message });
  };
};

export default useSuccessToast;
