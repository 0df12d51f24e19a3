import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ConfirmSheet } from '../ui';

/** Asks before Back, swipe-back or Android's Back button leaves input that `mutation` has not saved. */
const DiscardChangesGuard = ({ isDirty, mutation }) => {
  const { t } = useTranslation();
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
    <ConfirmSheet
      isOpen={Boolean(blockedAction) && !isConfirmed}
      isDestructive
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={() => setIsConfirmed(true)}
      onClose={() => setBlockedAction(null)}
      onHidden={() => isConfirmed && navigation.dispatch(blockedAction)}
    />
  );
};

export default DiscardChangesGuard;
