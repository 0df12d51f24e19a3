import { useState } from 'react';
import { useStaffActionMutation } from '../../api/services/staffAppointments';
import { usePlatform } from '../../platform/PlatformContext';
import useSuccessFeedback from '../frontDesk/useSuccessFeedback';
import useVisitSheet from '../frontDesk/useVisitSheet';

/**
 * The state of confirming and declining requests. A screen holds it, because a request's card
 * unmounts as soon as anyone decides on that request. One time is selected at most.
 */
const useRequestDecision = () => {
  const { haptics } = usePlatform();
  const reportSuccess = useSuccessFeedback();
  const declineSheet = useVisitSheet();
  const [selection, setSelection] = useState(null);
  const mutation = useStaffActionMutation({
    onSuccess: (appointment, variables) => {
      setSelection(null);
      reportSuccess(appointment, variables);
    },
    onRejection: () => haptics.trigger('error'),
  });

  const changeSelection = nextSelection => {
    if (!mutation.isPending) {
      mutation.withdrawRetry();
      mutation.reset();
      setSelection(nextSelection);
    }
  };
  const clearSelection = () => changeSelection(null);

  /** Returns the props of RequestDecision for `appointment`. */
  const getDecisionProps = appointment => ({
    appointment,
    ...(selection?.appointment.id === appointment.id && {
      selectedSlot: selection.scheduledAt,
      isConfirming: mutation.isPending,
      error: mutation.error,
    }),
    onSelectSlot: scheduledAt => changeSelection({ appointment, scheduledAt }),
    onClearSelection: clearSelection,
    onConfirm: () => mutation.mutate({ action: 'confirm', ...selection }),
    onDecline: () => {
      clearSelection();
      declineSheet.openSheet(appointment);
    },
  });

  return {
    selectedAppointment: selection?.appointment,
    isConfirming: mutation.isPending,
    declineSheetProps: declineSheet.sheetProps,
    getDecisionProps,
    clearSelection,
  };
};

export default useRequestDecision;
