import { BackHandler } from 'react-native';

export const backButton = {
  subscribe: handler => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      handler,
    );
    return () => subscription.remove();
  },
};
