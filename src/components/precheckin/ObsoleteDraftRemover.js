import { useEffect } from 'react';
import { useAppointmentQuery } from '../../api/services/appointments';
import { deleteDraft } from '../../store/precheckinDraftStore';
import { isDraftObsolete } from '../../utils/precheckinDraft';

/** Deletes `draft` once its visit is submitted, cancelled or rescheduled, on any device. */
const ObsoleteDraftRemover = ({ appointmentId, draft }) => {
  const appointment = useAppointmentQuery(appointmentId).data;
  const isObsolete = appointment && isDraftObsolete(draft, appointment);

  useEffect(() => {
    if (isObsolete) {
      deleteDraft(appointmentId);
    }
  }, [isObsolete, appointmentId]);

  return null;
};

export default ObsoleteDraftRemover;
