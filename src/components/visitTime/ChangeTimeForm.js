import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStaffActionMutation } from '../../api/services/staffAppointments';
import useClinicTime from '../../hooks/useClinicTime';
import useExpectedVersion from '../../hooks/useExpectedVersion';
import { getStartTime } from '../../utils/appointments';
import { preventTimeBreak } from '../../utils/lineBreaks';
import { useFormSubmit } from '../form';
import ChangedVisitNotice from '../frontDesk/ChangedVisitNotice';
import DetailLine from '../frontDesk/DetailLine';
import PatientSummary from '../frontDesk/PatientSummary';
import useSuccessFeedback from '../frontDesk/useSuccessFeedback';
import VisitDeliveryNotice from '../frontDesk/VisitDeliveryNotice';
import { Screen, StackHeader } from '../layout';
import { Card, Column, ThemedText } from '../ui';
import useVisitTimeForm from './useVisitTimeForm';
import VisitTimeForm from './VisitTimeForm';

/** Sets the time of `appointment` through `action`, which is 'confirm' or 'move'. */
const ChangeTimeForm = ({ title, organisation, appointment, action }) => {
  const { t } = useTranslation('frontDesk', { keyPrefix: 'time' });
  const navigation = useNavigation();
  const { formatVisitTime, getCalendarDate } = useClinicTime();
  const { form, timeFields } = useVisitTimeForm(organisation, appointment);
  const mutation = useStaffActionMutation({ onSuccess: useSuccessFeedback() });
  const getExpectedVersion = useExpectedVersion(appointment, mutation);
  const submitForm = useFormSubmit(form, mutation, {
    buildVariables: () => ({
      action,
      appointment: { id: appointment.id, version: getExpectedVersion() },
      ...timeFields,
    }),
    onSuccess: () => navigation.goBack(),
  });
  const {
    patient,
    provider,
    location,
    scheduledAt,
    preferredSlots,
    allowedActions,
  } = appointment;

  if (
    !allowedActions.includes(action) &&
    !mutation.isPending &&
    !mutation.isSuccess
  ) {
    return (
      <Screen width="form" header={<StackHeader title={title} />}>
        <ChangedVisitNotice appointmentId={appointment.id} />
      </Screen>
    );
  }

  return (
    <VisitTimeForm
      title={title}
      organisation={organisation}
      form={form}
      timeFields={timeFields}
      mutation={mutation}
      submitLabel={t(`${action}.submit`)}
      onSubmit={submitForm}
      slotPickerProps={{
        excludeAppointmentId: appointment.id,
        initialDate: getCalendarDate(getStartTime(appointment)),
      }}
      summary={
        <>
          <Card variant="hero">
            <PatientSummary patient={patient} avatarTone="surface" />
            <Column>
              <ThemedText variant="small" weight="semibold">
                {scheduledAt
                  ? t('booked', { time: formatVisitTime(scheduledAt) })
                  : t('preferred', {
                      times: preventTimeBreak(
                        preferredSlots.map(formatVisitTime).join('\n'),
                      ),
                    })}
              </ThemedText>
              <DetailLine parts={[provider.displayName, location.name]} />
            </Column>
          </Card>
          {action === 'move' && (
            <VisitDeliveryNotice appointment={appointment} />
          )}
        </>
      }
    />
  );
};

export default ChangeTimeForm;
