import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../ui';

const LINKS = [
  { route: 'PatientVisits', key: 'visits', icon: 'calendar-month-outline' },
  { route: 'PatientMessages', key: 'messages', icon: 'email-outline' },
  { route: 'PatientAuditLog', key: 'auditLog', icon: 'shield-search' },
];

const PatientHistoryCard = ({ patientId }) => {
  const { t } = useTranslation('patients');
  const navigation = useNavigation();

  return (
    <ListCard>
      {LINKS.map(({ route, key, icon }) => (
        <ListRow
          key={route}
          icon={icon}
          title={t(`${key}.title`)}
          subtitle={t(`${key}.hint`)}
          onPress={() => navigation.navigate(route, { patientId })}
        />
      ))}
    </ListCard>
  );
};

export default PatientHistoryCard;
