import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import DiscardChangesSheet from './DiscardChangesSheet';

/** Asks before Back, swipe-back or Android's Back button leaves input that `mutation` has not saved. */
const DiscardChangesGuard = ({ isDirty, mutation }) => {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const [isConfirmed, setIsConfirmed] = useState(false);

  usePreventRemove(
    isDirty && !mutation.isPending && !mutation.isSuccess,
    ({ data }) => {
      Keyboard.dismiss();
      setBlockedAction(data.action);
    },
  );

  return (
    <DiscardChangesSheet
      isOpen={Boolean(blockedAction) && !isConfirmed}
      onConfirm={() => setIsConfirmed(true)}
      onClose={() => setBlockedAction(null)}
      onHidden={() => isConfirmed && navigation.dispatch(blockedAction)}
    />
  );
};

export default DiscardChangesGuard;
