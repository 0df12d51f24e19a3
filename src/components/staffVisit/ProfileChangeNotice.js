import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useClinicTime from '../../hooks/useClinicTime';
import { Notice } from '../ui';

/** Names the fields that the patient changed since their previous visit, and opens their page. */
const ProfileChangeNotice = ({ appointment }) => {
  const { t } = useTranslation('frontDesk', { keyPrefix: 'profileChange' });
  const navigation = useNavigation();
  const { formatRelativeDate, getCalendarDate } = useClinicTime();
  const { patientId, changedProfileFields, profileChangedAt } = appointment;
  // Related fields, such as the parts of an address, share a label.
  const labels = new Set(changedProfileFields.map(name => t(`fields.${name}`)));
  if (labels.size === 0) {
    return null;
  }

  return (
    <Notice
      tone="warning"
      icon="account-edit-outline"
      title={t('title')}
      message={t('message', {
        date: formatRelativeDate(
          getCalendarDate(profileChangedAt),
          'monthAndDay',
        ),
        fields: Array.from(labels).join(', '),
      })}
      onPress={() => navigation.navigate('Patient', { patientId })}
    />
  );
};

export default ProfileChangeNotice;
