import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useAppointmentQuery,
  useCancelAppointmentMutation,
} from '../../api/services/appointments';
import useClinicTime from '../../hooks/useClinicTime';
import useExternalLinks from '../../hooks/useExternalLinks';
import useSuccessToast from '../../hooks/useSuccessToast';
import { enqueueToast } from '../../store/toastStore';
import {
  getDisplayStatus,
  getStartTime,
  isPastCutoff,
} from '../../utils/appointments';
import { ConfirmSheet, ListRow, Notice } from '../ui';
import DateTile from './DateTile';

/**
 * Confirms `actionName`, which is 'cancel' or 'reschedule', or offers a call once the cut-off has
 * passed. It opens when it is mounted, and closes if a change to the visit rules the action out.
 */
const VisitActionSheet = ({ actionName, initialAppointment, onHidden }) => {
  const { t } = useTranslation('appointments');
  const navigation = useNavigation();
  const showSuccessToast = useSuccessToast();
  const { callPhone } = useExternalLinks();
  const { formatVisitTime } = useClinicTime();
  const [isOpen, setIsOpen] = useState(true);
  const [isRescheduleConfirmed, setIsRescheduleConfirmed] = useState(false);
  const cancelMutation = useCancelAppointmentMutation();
  const { data: appointment = initialAppointment } = useAppointmentQuery(
    initialAppointment.id,
  );
  const { scheduledAt, provider, location, reason, status } = appointment;

  const displayStatus = getDisplayStatus(appointment);
  const isObsolete =
    !appointment.allowedActions.includes(actionName) &&
    !isPastCutoff(appointment) &&
    !cancelMutation.isPending &&
    !cancelMutation.isSuccess;

  useEffect(() => {
    if (isObsolete) {
      setIsOpen(false);
      enqueueToast({
        message: t(`nextStep.${displayStatus}.title`),
        icon: 'information-outline',
      });
    }
  }, [isObsolete, displayStatus, t]);

  const closeSheet = () => setIsOpen(false);

  const getTextProps = key => ({
    title: t(`${key}.title`),
    message: t(`${key}.message`),
    confirmLabel: t(`${key}.confirm`),
    cancelLabel: t(`${key}.dismiss`),
  });

  const getVariantProps = () => {
    if (isPastCutoff(appointment, cancelMutation.error)) {
      return {
        ...getTextProps('cutoff'),
        onConfirm: () => callPhone(location.phone),
      };
    }
    if (actionName === 'reschedule') {
      return {
        ...getTextProps('reschedule'),
        warning: status === 'PreCheckedIn' && t('reschedule.precheckinWarning'),
        onConfirm: () => {
          setIsRescheduleConfirmed(true);
          closeSheet();
        },
      };
    }
    const key = scheduledAt ? 'cancelVisit' : 'cancelRequest';
    const onSuccess = () => {
      closeSheet();
      showSuccessToast(t(`${key}.success`), {
        icon: 'calendar-remove-outline',
      });
    };
    return {
      ...getTextProps(key),
      isDestructive: true,
      mutation: cancelMutation,
      onConfirm: () => cancelMutation.mutate(appointment, { onSuccess }),
    };
  };

  const handleHidden = () => {
    onHidden();
    if (isRescheduleConfirmed) {
      navigation.navigate('RequestVisit', { appointmentId: appointment.id });
    }
  };

  const { warning, ...variantProps } = getVariantProps();

  return (
    <ConfirmSheet
      {...variantProps}
      isOpen={isOpen}
      onClose={closeSheet}
      onHidden={handleHidden}
    >
      <ListRow
        leading={<DateTile instant={getStartTime(appointment)} />}
        title={scheduledAt ? formatVisitTime(scheduledAt) : reason}
        subtitle={`${provider.displayName}\n${location.name}`}
      />
      {warning && <Notice tone="warning" message={warning} />}
    </ConfirmSheet>
  );
};

export default VisitActionSheet;
