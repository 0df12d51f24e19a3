import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useClinicTime from '../../hooks/useClinicTime';
import { formatChangedParts } from '../../utils/profileChanges';
import { Notice } from '../ui';

/** Names what the patient changed since their previous visit, and opens their page. */
const ProfileChangeNotice = ({ appointment }) => {
  const { t } = useTranslation('frontDesk', { keyPrefix: 'profileChange' });
  const navigation = useNavigation();
  const { formatDate, getCalendarDate } = useClinicTime();
  const { patientId, changedProfileFields, profileChangedAt } = appointment;
  if (!profileChangedAt) {
    return null;
  }

  return (
    <Notice
      tone="warning"
      icon="account-edit-outline"
      title={t('title')}
      message={t('message', {
        date: formatDate(getCalendarDate(profileChangedAt), 'monthAndDay'),
        parts: formatChangedParts(changedProfileFields),
      })}
      onPress={() => navigation.navigate('Patient', { patientId })}
    />
  );
};

export default ProfileChangeNotice;
