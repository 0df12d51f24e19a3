import { usePlatform } from '../platform/PlatformContext';
import { enqueueToast } from '../store/toastStore';

/** Returns a function that confirms a finished action with a haptic and the toast `message`. */
const useSuccessToast = () => {
  const { haptics } = usePlatform();
  return (message, toastOptions) => {
    haptics.trigger('success');
    enqueueToast({ message, ...toastOptions });
  };
};

export default useSuccessToast;
