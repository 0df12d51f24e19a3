import { useTranslation } from 'react-i18next';
import useAnnouncement from '../../hooks/useAnnouncement';
import { Notice } from '../ui';
import PatientCard from './PatientCard';

/** Offers the existing `patients` who have the name and birth date that are being registered. */
const DuplicateNotice = ({ patients, onSelect }) => {
  const { t } = useTranslation('patients');
  const title = t('duplicate.title');
  useAnnouncement(title);

  return (
    <Notice
      tone="warning"
      icon="account-alert-outline"
      title={title}
      message={t('duplicate.message', { count: patients.length })}
    >
      {patients.map(patient => (
        <PatientCard key={patient.id} patient={patient} onSelect={onSelect} />
      ))}
    </Notice>
  );
};

export default DuplicateNotice;
