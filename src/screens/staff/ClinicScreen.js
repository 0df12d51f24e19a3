import { useTranslation } from 'react-i18next';
import { Screen, TabHeader } from '../../components/layout';

const ClinicScreen = () => {
  const { t } = useTranslation();
  return <Screen header={<TabHeader title={t('tabs.Clinic')} />} />;
};

export default ClinicScreen;
