import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useClinicTime from '../../hooks/useClinicTime';
import { getDisplayStatus, getScope } from '../../utils/appointments';
import { Button, Card, Column, ThemedText } from '../ui';
import VisitActionTiles from './VisitActionTiles';

/** Explains the visit's status, and offers what the patient can do about it. */
const VisitNextStepCard = ({ appointment, onAction }) => {
  const { t } = useTranslation('appointments');
  const navigation = useNavigation();
  const { formatTime } = useClinicTime();
  const { status, arrivedAt, declineReason, locationId, providerId, reason } =
    appointment;
  const key = `nextStep.${getDisplayStatus(appointment)}`;

  return (
    <Card>
      <Column gap="xxs">
        <ThemedText role="heading" variant="heading">
          {t(`${key}.title`)}
        </ThemedText>
        <ThemedText color="textSubtle">
          {status === 'Declined'
            ? declineReason
            : t(`${key}.message`, { time: arrivedAt && formatTime(arrivedAt) })}
        </ThemedText>
      </Column>
      <VisitActionTiles appointment={appointment} onAction={onAction} />
      {getScope(appointment) === 'past' && (
        <Button
          label={t('actions.requestAgain')}
          icon="calendar-plus"
          onPress={() =>
            navigation.navigate('RequestVisit', {
              initialValues: { locationId, providerId, reason },
            })
          }
        />
      )}
    </Card>
  );
};

export default VisitNextStepCard;
