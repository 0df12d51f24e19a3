import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useClinicTime from '../../hooks/useClinicTime';
import useDisclosure from '../../hooks/useDisclosure';
import useExternalLinks from '../../hooks/useExternalLinks';
import { calculateAge, formatBirthDate } from '../../utils/calendarDate';
import PersonHeading from '../profile/PersonHeading';
import { Card, EqualColumns, ShortcutTile } from '../ui';
import AccessCodeSheet from './AccessCodeSheet';
import AppStatusChips from './AppStatusChips';

const PatientHero = ({ patient }) => {
  const { t } = useTranslation('patients');
  const navigation = useNavigation();
  const { getCalendarDate } = useClinicTime();
  const { callPhone } = useExternalLinks();
  const accessCodeSheet = useDisclosure();
  const { id: patientId, dob, phone, username } = patient;
  const age = t('frontDesk:age', {
    count: calculateAge(dob, getCalendarDate()),
  });

  return (
    <Card variant="hero">
      <PersonHeading
        person={patient}
        details={[
          `${formatBirthDate(dob)} · ${age}`,
          username && t('record.username', { username }),
        ]}
      />
      <AppStatusChips
        hasAccount={patient.hasAccount}
        notificationsEnabled={patient.notificationsEnabled}
      />
      <EqualColumns minWidth={76}>
        {Boolean(phone) && (
          <ShortcutTile
            icon="phone-outline"
            tone="surface"
            label={t('record.call')}
            onPress={() => callPhone(phone)}
          />
        )}
        <ShortcutTile
          icon="message-text-outline"
          tone="surface"
          label={t('record.message')}
          onPress={() => navigation.navigate('Compose', { patientId })}
        />
        <ShortcutTile
          icon="key-outline"
          tone="surface"
          label={t('auth:accessCode')}
          onPress={accessCodeSheet.open}
        />
      </EqualColumns>
      <AccessCodeSheet
        patient={patient}
        isOpen={accessCodeSheet.isOpen}
        onClose={accessCodeSheet.close}
      />
    </Card>
  );
};

export default PatientHero;
