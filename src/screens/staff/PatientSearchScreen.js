import { useTranslation } from 'react-i18next';
import { Screen, TabHeader } from '../../components/layout';

const PatientSearchScreen = () => {
  const { t } = useTranslation();
  return <Screen header={<TabHeader title={t('tabs.Patients')} />} />;
};

export default PatientSearchScreen;
