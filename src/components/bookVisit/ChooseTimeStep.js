import { useTranslation } from 'react-i18next';
import { usePatientQuery } from '../../api/services/patients';
import BookableClinicLoader from '../visitTime/BookableClinicLoader';
import BookVisitForm from './BookVisitForm';

const ChooseTimeStep = ({ patientId }) => {
  const { t } = useTranslation('frontDesk');
  const query = usePatientQuery(patientId);
  const title = t('book.title');

  return (
    <BookableClinicLoader title={title} query={query}>
      {(organisation, patient) => (
        <BookVisitForm
          title={title}
          organisation={organisation}
          patient={patient}
        />
      )}
    </BookableClinicLoader>
  );
};

export default ChooseTimeStep;
