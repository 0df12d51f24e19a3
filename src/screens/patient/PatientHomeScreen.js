import { useTranslation } from 'react-i18next';
import { Screen, TabHeader } from '../../components/layout';

const PatientHomeScreen = () => {
  const { t } = useTranslation();
  return <Screen header={<TabHeader title={t('tabs.Home')} />} />;
};

export default PatientHomeScreen;
