import { trigger } from 'react-native-haptic-feedback';

const FEEDBACK_BY_TYPE = {
  selection: 'selection',
  success: 'notificationSuccess',
  error: 'notificationError',
};

export const haptics = {
  trigger: type => trigger(FEEDBACK_BY_TYPE[type]),
};
