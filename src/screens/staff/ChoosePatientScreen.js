import { useTranslation } from 'react-i18next';
import { Screen, StackHeader } from '../../components/layout';
import PatientSearchList from '../../components/patients/PatientSearchList';
import { Button, Row, ThemedText } from '../../components/ui';

/** The first step of booking for a caller. */
const ChoosePatientScreen = ({ navigation }) => {
  const { t } = useTranslation('frontDesk');
  const registerAction = {
    icon: 'account-plus-outline',
    onPress: () =>
      navigation.navigate('RegisterPatient', { nextRoute: 'BookVisit' }),
  };

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <StackHeader title={t('book.title')} />
          <Row wrap justify="space-between">
            <ThemedText role="heading" variant="heading">
              {t('book.findPatient')}
            </ThemedText>
            <Button
              {...registerAction}
              label={t('patients:register.title')}
              variant="outline"
              size="pill"
            />
          </Row>
        </>
      }
    >
      <PatientSearchList
        emptyAction={{
          ...registerAction,
          label: t('patients:search.register'),
        }}
        onSelect={patient =>
          navigation.navigate('BookVisit', { patientId: patient.id })
        }
      />
    </Screen>
  );
};

export default ChoosePatientScreen;
