import { useTranslation } from 'react-i18next';
import { Screen, TabHeader } from '../../components/layout';
import PatientSearchList from '../../components/patients/PatientSearchList';
import { Button, IconButton, Row } from '../../components/ui';
import useIsNarrowLayout from '../../hooks/useIsNarrowLayout';

const PatientSearchScreen = ({ navigation }) => {
  const { t } = useTranslation('patients');
  const isNarrow = useIsNarrowLayout();
  const registerAction = {
    icon: 'account-plus-outline',
    onPress: () => navigation.navigate('RegisterPatient'),
  };

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader
          title={t('common:tabs.Patients')}
          action={
            <Row>
              <IconButton
                icon="message-plus-outline"
                label={t('compose:title')}
                onPress={() => navigation.navigate('Compose')}
              />
              {isNarrow ? (
                <IconButton {...registerAction} label={t('register.title')} />
              ) : (
                <Button
                  {...registerAction}
                  label={t('register.title')}
                  variant="outline"
                  size="pill"
                />
              )}
            </Row>
          }
        />
      }
    >
      <PatientSearchList
        emptyAction={{ ...registerAction, label: t('search.register') }}
        onSelect={patient =>
          navigation.navigate('Patient', { patientId: patient.id })
        }
      />
    </Screen>
  );
};

export default PatientSearchScreen;
