import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, ThemedText } from '../ui';
import PatientCard from './PatientCard';

/** Asks before a second record is made for the name and birth date of `patients`. */
const DuplicateSheet = ({ patients, onSelect, onRegister, ...sheetProps }) => {
  const { t } = useTranslation('patients');

  return (
    <BottomSheet
      {...sheetProps}
      title={t('duplicate.question')}
      footer={
        <Button
          label={t('duplicate.register')}
          variant="outline"
          onPress={onRegister}
        />
      }
    >
      <ThemedText color="textSubtle">
        {t('duplicate.message', { count: patients.length })}
      </ThemedText>
      {patients.map(patient => (
        <PatientCard key={patient.id} patient={patient} onSelect={onSelect} />
      ))}
    </BottomSheet>
  );
};

export default DuplicateSheet;
