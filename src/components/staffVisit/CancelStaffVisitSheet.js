import { useTranslation } from 'react-i18next';
import { useStaffActionMutation } from '../../api/services/staffAppointments';
import { formatShortName } from '../../utils/names';
import useSuccessFeedback from '../frontDesk/useSuccessFeedback';
import VisitDeliveryNotice from '../frontDesk/VisitDeliveryNotice';
import { ConfirmSheet } from '../ui';

const CancelStaffVisitSheet = ({ appointment, isOpen, onClose }) => {
  const { t } = useTranslation('frontDesk');
  const reportSuccess = useSuccessFeedback();
  const mutation = useStaffActionMutation({
    // This route is shared with patients, so its response has no `patient`.
    onSuccess: (_response, variables) => reportSuccess(appointment, variables),
  });

  return (
    <ConfirmSheet
      isOpen={isOpen}
      isDestructive
      title={t('cancel.title')}
      message={
        appointment &&
        t('cancel.message', {
          context: appointment.notificationsEnabled ? undefined : 'noPush',
          name: formatShortName(appointment.patient),
        })
      }
      confirmLabel={t('actions.cancel')}
      cancelLabel={t('cancel.dismiss')}
      mutation={mutation}
      onConfirm={() =>
        mutation.mutate(
          { action: 'cancel', appointment },
          { onSuccess: onClose },
        )
      }
      onClose={onClose}
    >
      {appointment && <VisitDeliveryNotice appointment={appointment} />}
    </ConfirmSheet>
  );
};

export default CancelStaffVisitSheet;
