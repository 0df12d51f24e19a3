import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStaffActionMutation } from '../../api/services/staffAppointments';
import useTimeout from '../../hooks/useTimeout';
import { usePlatform } from '../../platform/PlatformContext';
import { enqueueToast } from '../../store/toastStore';
import { DOUBLE_TAP_INTERVAL_MS } from '../../theme';
import { ICONS_BY_ACTION } from './actionIcons';
import useSuccessFeedback from './useSuccessFeedback';

const UNDO_ACTIONS = { arrive: 'undoArrival', noShow: 'undoNoShow' };
const UNDO_TOAST_DURATION_MS = 8000;

/**
 * Runs the actions that need no input. `getActionProps` returns the props of an action's button.
 * With `hasUndoToast`, the toast of a reversible action offers Undo. `rejection` holds the props
 * of ActionRejectionNotice after the server rejects an action.
 */
const useQuickActions = ({ hasUndoToast = false } = {}) => {
  const { t } = useTranslation('frontDesk');
  const navigation = useNavigation();
  const { haptics } = usePlatform();
  const reportSuccess = useSuccessFeedback();
  const [rejection, setRejection] = useState(null);
  // An action puts another button under the finger, which a double tap must not press.
  const [isInputLocked, setIsInputLocked] = useState(false);
  useTimeout(
    () => setIsInputLocked(false),
    isInputLocked ? DOUBLE_TAP_INTERVAL_MS : null,
  );

  const buildUndoOptions = (undoAction, appointment) => ({
    durationMs: UNDO_TOAST_DURATION_MS,
    action: {
      label: t('actions.undo'),
      onPress: () => runAction(undoAction, appointment),
    },
  });

  const mutation = useStaffActionMutation({
    onSuccess: (appointment, variables) => {
      const undoAction = hasUndoToast && UNDO_ACTIONS[variables.action];
      reportSuccess(
        appointment,
        variables,
        undoAction && buildUndoOptions(undoAction, appointment),
      );
    },
    onRejection: ({ message }, { appointment: { patient } }) => {
      haptics.trigger('error');
      if (navigation.isFocused()) {
        setRejection({ patient, message, onDismiss: () => setRejection(null) });
      } else {
        enqueueToast({ message, icon: 'alert-circle-outline' });
      }
    },
  });

  const runAction = (action, appointment) => {
    setRejection(null);
    setIsInputLocked(true);
    mutation.mutate({ action, appointment });
  };

  const getActionProps = (action, appointment) => {
    const isBusy =
      mutation.isPending &&
      mutation.variables.action === action &&
      mutation.variables.appointment.id === appointment.id;
    return {
      label: t(`actions.${action}`),
      icon: ICONS_BY_ACTION[action],
      isBusy,
      disabled: isBusy || isInputLocked,
      onPress: () => runAction(action, appointment),
    };
  };

  return { getActionProps, rejection };
};

export default useQuickActions;
