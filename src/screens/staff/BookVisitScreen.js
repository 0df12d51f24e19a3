import { useTranslation } from 'react-i18next';
import { usePatientQuery } from '../../api/services/patients';
import BookableClinicLoader from '../../components/visitTime/BookableClinicLoader';
import BookVisitForm from '../../components/visitTime/BookVisitForm';

const BookVisitScreen = ({ route }) => {
  const { t } = useTranslation('frontDesk');
  const query = usePatientQuery(route.params.patientId);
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

export default BookVisitScreen;
