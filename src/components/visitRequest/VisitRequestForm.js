import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useClinicTime from '../../hooks/useClinicTime';
import { isBookable } from '../../utils/schedule';
import { DiscardChangesGuard } from '../form';
import { Screen } from '../layout';
import ReasonField from '../scheduling/ReasonField';
import ScheduleChooser from '../scheduling/ScheduleChooser';
import SlotPicker from '../scheduling/SlotPicker';
import { Notice } from '../ui';
import RequestSentMessage from './RequestSentMessage';
import useCallClinicAction from './useCallClinicAction';
import useVisitRequestForm from './useVisitRequestForm';
import VisitRequestFooter from './VisitRequestFooter';

const MAX_SLOT_COUNT = 3;

/** Requests a visit, or new times for `appointment`. */
const VisitRequestForm = ({
  header,
  notice,
  organisation,
  appointment,
  initialValues,
}) => {
  const { t } = useTranslation('appointments');
  const { formatVisitTime } = useClinicTime();
  const { form, schedule, slots, mutation, submitRequest } =
    useVisitRequestForm({
      organisation,
      appointment,
      initialValues,
    });
  const callAction = useCallClinicAction(
    organisation.locations.find(({ id }) => id === schedule.value.locationId),
  );
  const { isDirty, submitCount } = form.formState;
  const scrollViewRef = useRef(null);
  const slotPickerOffsetRef = useRef(0);
  const isErrorAboveSlots = Boolean(
    schedule.error || form.formState.errors.reason,
  );

  useEffect(() => {
    if (isErrorAboveSlots || slots.error) {
      scrollViewRef.current?.scrollTo({
        y: isErrorAboveSlots ? 0 : slotPickerOffsetRef.current,
      });
    }
  }, [isErrorAboveSlots, slots.error, submitCount]);

  if (mutation.isSuccess) {
    return <RequestSentMessage appointmentId={mutation.data.id} />;
  }

  return (
    <Screen
      width="form"
      isSaving={mutation.isPending}
      header={header}
      scrollViewProps={{ ref: scrollViewRef }}
      footer={
        <VisitRequestFooter
          form={form}
          slots={slots}
          appointment={appointment}
          mutation={mutation}
          onSubmit={submitRequest}
        />
      }
    >
      {notice}
      {appointment?.scheduledAt && (
        <Notice
          tone="warning"
          icon="calendar-sync-outline"
          title={t('reschedule.bookedTitle', {
            time: formatVisitTime(appointment.scheduledAt),
          })}
          message={t('reschedule.bookedMessage')}
        />
      )}
      {initialValues?.providerId &&
        !isBookable(organisation, initialValues) && (
          <Notice message={t('request.scheduleUnavailable')} />
        )}
      <ScheduleChooser organisation={organisation} {...schedule} />
      <ReasonField form={form} />
      <View
        onLayout={({ nativeEvent }) => {
          slotPickerOffsetRef.current = nativeEvent.layout.y;
        }}
      >
        <SlotPicker
          {...schedule.value}
          {...slots}
          maxCount={MAX_SLOT_COUNT}
          emptyAction={callAction}
        />
      </View>
      <DiscardChangesGuard isDirty={isDirty} mutation={mutation} />
    </Screen>
  );
};

export default VisitRequestForm;
