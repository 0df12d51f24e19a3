import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRequestAppointmentMutation } from '../../api/services/appointments';
import { useSlotsQuery } from '../../api/services/slots';
import useClinicTime from '../../hooks/useClinicTime';
import useExpectedVersion from '../../hooks/useExpectedVersion';
import { resolveSchedule } from '../../utils/schedule';
import { useFormSubmit, useRequiredField } from '../form';
import useScheduleField from '../scheduling/useScheduleField';

/** Removes each of `chosenSlots` that is not among `freeSlots`, and says so on the field. */
const useTakenSlotRemoval = (form, chosenSlots, freeSlots) => {
  const { t } = useTranslation('appointments');
  const { formatVisitTime } = useClinicTime();
  const { setValue, setError } = form;

  useEffect(() => {
    const takenSlots = chosenSlots.filter(
      slot => freeSlots && !freeSlots.includes(slot),
    );
    if (takenSlots.length > 0) {
      setValue(
        'preferredSlots',
        chosenSlots.filter(slot => !takenSlots.includes(slot)),
      );
      setError('preferredSlots', {
        message: t('request.slotsTaken', {
          count: takenSlots.length,
          times: takenSlots.map(formatVisitTime).join('; '),
        }),
      });
    }
  }, [chosenSlots, freeSlots, setValue, setError, formatVisitTime, t]);
};

/** The state of VisitRequestForm. With `appointment`, submitting reschedules that visit. */
const useVisitRequestForm = ({ organisation, appointment, initialValues }) => {
  const { t } = useTranslation('appointments');
  const mutation = useRequestAppointmentMutation(appointment?.id);
  const form = useForm({
    defaultValues: {
      ...resolveSchedule(organisation, initialValues),
      reason: initialValues?.reason ?? '',
      preferredSlots: [],
    },
  });
  const slots = useRequiredField(
    form,
    'preferredSlots',
    t('request.slotsMissing'),
  );
  const schedule = useScheduleField(form, () => {
    form.setValue('preferredSlots', []);
    form.clearErrors('preferredSlots');
  });

  const { data: freeSlots, refetch: refetchSlots } = useSlotsQuery(
    schedule.value,
  );
  useTakenSlotRemoval(form, slots.value, freeSlots?.items);
  useEffect(() => {
    if (mutation.error?.fields?.preferredSlots) {
      refetchSlots();
    }
  }, [mutation.error, refetchSlots]);

  const getExpectedVersion = useExpectedVersion(appointment, mutation);
  const submitRequest = useFormSubmit(form, mutation, {
    buildVariables: values => ({
      ...values,
      expectedVersion: appointment && getExpectedVersion(),
    }),
  });

  return { form, schedule, slots, mutation, submitRequest };
};

export default useVisitRequestForm;
