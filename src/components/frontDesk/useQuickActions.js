import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStaffActionMutation } from '../../api/services/staffAppointments';
import { usePlatform } from '../../platform/PlatformContext';
import { enqueueToast } from '../../store/toastStore';
import useSuccessFeedback from './useSuccessFeedback';

const UNDO_ACTIONS = { arrive: 'undoArrival', noShow: 'undoNoShow' };
const UNDO_TOAST_DURATION_MS = 8000;

/**
 * Runs the actions that need no input. With `hasUndoToast`, the toast of a reversible one offers
 * Undo. `rejection` holds the props of ActionRejectionNotice after the server rejects one.
 */
const useQuickActions = ({ hasUndoToast = false } = {}) => {
  const { t } = useTranslation('frontDesk');
  const navigation = useNavigation();
  const { haptics } = usePlatform();
  const reportSuccess = useSuccessFeedback();
  const [rejection, setRejection] = useState(null);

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
    mutation.mutate({ action, appointment });
  };

  const isRunning = (action, { id }) =>
    mutation.isPending &&
    mutation.variables.action === action &&
    mutation.variables.appointment.id === id;

  return { runAction, isRunning, rejection };
};

export default useQuickActions;
