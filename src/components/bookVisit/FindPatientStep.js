import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Screen, StackHeader } from '../layout';
import PatientSearchList from '../patients/PatientSearchList';
import { Button, Row, ThemedText } from '../ui';

const FindPatientStep = () => {
  const { t } = useTranslation('frontDesk');
  const navigation = useNavigation();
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
          navigation.push('BookVisit', { patientId: patient.id })
        }
      />
    </Screen>
  );
};

export default FindPatientStep;
