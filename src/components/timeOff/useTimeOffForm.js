import { useEffect, useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import {
  useAddTimeOffMutation,
  useOverlappingVisitsQuery,
} from '../../api/services/timeOff';
import useClinicTime from '../../hooks/useClinicTime';
import useSheetSelection from '../../hooks/useSheetSelection';
import { buildTimeOffRange } from '../../utils/timeOff';
import { useConflictCheck, useFormSubmit } from '../form';

/** Keeps a single day's `endDate` equal to its `startDate`, so that it is entered once. */
const useSingleDaySync = (form, startDate) => {
  const previousStartDateRef = useRef(startDate);

  useEffect(() => {
    if (form.getValues('endDate') === previousStartDateRef.current) {
      form.setValue('endDate', startDate);
      form.clearErrors('endDate');
    }
    previousStartDateRef.current = startDate;
  }, [form, startDate]);
};

/** The form that adds time off, which starts as all of today. `onSuccess` gets a CreatedTimeOff. */
const useTimeOffForm = (providerId, { onSuccess }) => {
  const today = useClinicTime().getCalendarDate();
  const form = useForm({
    defaultValues: {
      startDate: today,
      endDate: today,
      isAllDay: true,
      startTime: '09:00',
      endTime: '17:00',
      note: '',
    },
  });
  const values = useWatch({ control: form.control });
  useSingleDaySync(form, values.startDate);

  const range = buildTimeOffRange(values);
  const visitsQuery = useOverlappingVisitsQuery(providerId, range);
  const mutation = useAddTimeOffMutation(providerId);
  const buildSubmitOptions = cancelVisits => ({
    buildVariables: ({ note }) => ({ ...range, note, cancelVisits }),
    onSuccess,
  });
  const submitAndKeepVisits = useFormSubmit(
    form,
    mutation,
    buildSubmitOptions(false),
  );
  const submitAndCancelVisits = useFormSubmit(
    form,
    mutation,
    buildSubmitOptions(true),
  );

  const sheet = useSheetSelection(cancelVisits =>
    cancelVisits ? submitAndCancelVisits() : submitAndKeepVisits(),
  );
  const { isChecking, checkAndSubmit } = useConflictCheck(form, visitsQuery, {
    onConflict: sheet.open,
    submitForm: submitAndKeepVisits,
  });

  return {
    form,
    mutation,
    visitsQuery,
    isChecking,
    submitForm: checkAndSubmit,
    cancelSheetProps: { ...sheet.sheetProps, onSelect: sheet.select },
  };
};

export default useTimeOffForm;
