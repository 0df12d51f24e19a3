import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStaffActionMutation } from '../../api/services/staffAppointments';
import { formatShortName } from '../../utils/names';
import { useFormSubmit } from '../form';
import useSuccessFeedback from '../frontDesk/useSuccessFeedback';
import ReasonField from '../scheduling/ReasonField';
import { ConfirmSheet } from '../ui';

/** The typed reason is kept until the sheet opens for another request. */
const DeclineRequestSheet = ({ appointment, isOpen, onClose }) => {
  const { t } = useTranslation('frontDesk', { keyPrefix: 'decline' });
  const form = useForm({ defaultValues: { reason: '' } });
  const mutation = useStaffActionMutation({ onSuccess: useSuccessFeedback() });
  const submitForm = useFormSubmit(form, mutation, {
    buildVariables: ({ reason }) => ({
      action: 'decline',
      appointment,
      reason,
    }),
    onSuccess: onClose,
  });
  const { reset: resetForm } = form;

  useEffect(() => {
    resetForm();
  }, [appointment?.id, resetForm]);

  return (
    <ConfirmSheet
      isOpen={isOpen}
      isDestructive
      title={t('title')}
      message={
        appointment &&
        t('message', { name: formatShortName(appointment.patient) })
      }
      confirmLabel={t('confirm')}
      cancelLabel={t('dismiss')}
      mutation={mutation}
      onConfirm={submitForm}
      onClose={onClose}
    >
      <ReasonField
        form={form}
        label={t('reason')}
        placeholder={t('placeholder')}
        lineCount={2}
      />
    </ConfirmSheet>
  );
};

export default DeclineRequestSheet;
