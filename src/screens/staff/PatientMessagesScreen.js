import { useTranslation } from 'react-i18next';
import { useSentMessagesQuery } from '../../api/services/patients';
import { PagedList, Screen } from '../../components/layout';
import PatientHeader from '../../components/patients/PatientHeader';
import SentMessageCard from '../../components/patients/SentMessageCard';

const PatientMessagesScreen = ({ navigation, route }) => {
  const { t } = useTranslation('patients');
  const { patientId } = route.params;
  const query = useSentMessagesQuery(patientId);

  return (
    <Screen
      isScrollable={false}
      header={
        <PatientHeader title={t('messages.title')} patientId={patientId} />
      }
    >
      <PagedList
        readOnlyLabel={t('messages.title')}
        query={query}
        renderItem={({ item }) => <SentMessageCard message={item} />}
        emptyMessage={{
          icon: 'email-outline',
          title: t('messages.emptyTitle'),
          message: t('messages.emptyMessage'),
          action: {
            label: t('messages.compose'),
            icon: 'message-text-outline',
            onPress: () => navigation.navigate('Compose', { patientId }),
          },
        }}
      />
    </Screen>
  );
};

export default PatientMessagesScreen;
