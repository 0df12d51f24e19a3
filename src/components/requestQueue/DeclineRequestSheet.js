import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStaffActionMutation } from '../../api/services/staffAppointments';
import { MAX_REASON_LENGTH } from '../../utils/appointments';
import { formatShortName } from '../../utils/names';
import { FormTextField, useFormSubmit } from '../form';
import useSuccessFeedback from '../frontDesk/useSuccessFeedback';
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
      <FormTextField
        form={form}
        name="reason"
        isRequired
        label={t('reason')}
        placeholder={t('placeholder')}
        characterLimit={MAX_REASON_LENGTH}
        lineCount={2}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
    </ConfirmSheet>
  );
};

export default DeclineRequestSheet;
