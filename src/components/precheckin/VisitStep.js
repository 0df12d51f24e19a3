import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatAddress } from '../../utils/address';
import { formatCalendarDate } from '../../utils/calendarDate';
import { formatFullName } from '../../utils/names';
import { Button, ListCard, ListRow } from '../ui';
import StepHint from './StepHint';
import StepScreen from './StepScreen';
import VisitSummaryCard from './VisitSummaryCard';

const VisitStep = ({ wizard }) => {
  const { t } = useTranslation('precheckin');
  const navigation = useNavigation();
  const { appointment, profile } = wizard;

  return (
    <StepScreen
      wizard={wizard}
      subtitle={t('visit.subtitle')}
      footer={
        <Button label={t('visit.confirm')} onPress={wizard.completePage} />
      }
    >
      <VisitSummaryCard appointment={appointment} />
      <ListCard>
        <ListRow
          icon="account-outline"
          title={formatFullName(profile)}
          subtitle={t('visit.born', { date: formatCalendarDate(profile.dob) })}
        />
        <ListRow
          icon="map-marker-outline"
          title={appointment.location.name}
          subtitle={formatAddress(appointment.location)}
        />
        <ListRow
          icon="text-box-outline"
          overline={t('appointments:visit.reason')}
          title={appointment.reason}
        />
      </ListCard>
      <StepHint icon="lock-outline" text={t('visit.savedHint')} />
      <Button
        variant="text"
        label={t('visit.change')}
        onPress={() =>
          navigation.popTo('Visit', { appointmentId: appointment.id })
        }
      />
    </StepScreen>
  );
};

export default VisitStep;
