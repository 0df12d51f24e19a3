import { useTranslation } from 'react-i18next';
import { Screen, TabHeader } from '../../components/layout';

const TodayScreen = () => {
  const { t } = useTranslation();
  return <Screen header={<TabHeader title={t('tabs.Today')} />} />;
};

export default TodayScreen;
