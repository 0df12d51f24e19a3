import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import useExternalLinks from '../../hooks/useExternalLinks';

/**
 * `startAction(name, appointment)` runs one of listSecondaryActions. An action that needs
 * confirmation sets `sheetProps`, for a VisitActionSheet that the screen renders.
 */
const useVisitActions = () => {
  const navigation = useNavigation();
  const { callPhone } = useExternalLinks();
  const [pendingAction, setPendingAction] = useState(null);

  const startAction = (name, appointment) => {
    const { id: appointmentId, location, scheduledAt } = appointment;
    if (name === 'directions') {
      navigation.navigate('Directions', { location });
    } else if (name === 'callClinic') {
      callPhone(location.phone);
    } else if (name === 'reschedule' && !scheduledAt) {
      navigation.navigate('RequestVisit', { appointmentId });
    } else {
      setPendingAction({ actionName: name, initialAppointment: appointment });
    }
  };

  return {
    startAction,
    sheetProps: pendingAction && {
      ...pendingAction,
      onHidden: () => setPendingAction(null),
    },
  };
};

export default useVisitActions;
