import { useEffect, useRef } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRequestAppointmentMutation } from '../../api/services/appointments';
import { useSlotsQuery } from '../../api/services/slots';
import useClinicTime from '../../hooks/useClinicTime';
import { resolveSchedule } from '../../utils/schedule';
import { useFormSubmit } from '../form';

const useRequiredField = (form, name, message) => {
  const { field, fieldState } = useController({
    control: form.control,
    name,
    rules: { required: message },
  });
  return {
    value: field.value,
    error: fieldState.error?.message,
    onChange: field.onChange,
  };
};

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
  const location = useRequiredField(
    form,
    'locationId',
    t('request.locationMissing'),
  );
  const provider = useRequiredField(
    form,
    'providerId',
    t('request.providerMissing'),
  );
  const slots = useRequiredField(
    form,
    'preferredSlots',
    t('request.slotsMissing'),
  );
  const schedule = {
    value: { locationId: location.value, providerId: provider.value },
    error: location.error ?? provider.error,
    onChange: ({ locationId, providerId }) => {
      form.setValue('preferredSlots', []);
      form.clearErrors('preferredSlots');
      location.onChange(locationId);
      provider.onChange(providerId);
    },
  };

  const { data: freeSlots, refetch: refetchSlots } = useSlotsQuery(
    schedule.value,
  );
  useTakenSlotRemoval(form, slots.value, freeSlots?.items);
  useEffect(() => {
    if (mutation.error?.fields?.preferredSlots) {
      refetchSlots();
    }
  }, [mutation.error, refetchSlots]);

  // If the clinic changes the visit while this form is open, the first submit must report that.
  const expectedVersionRef = useRef(appointment?.version);
  const submitRequest = useFormSubmit(form, mutation, {
    buildVariables: values => {
      if (mutation.error?.code === 'version_mismatch') {
        expectedVersionRef.current = appointment.version;
      }
      return { ...values, expectedVersion: expectedVersionRef.current };
    },
  });

  return { form, schedule, slots, mutation, submitRequest };
};

export default useVisitRequestForm;
