import { useTranslation } from 'react-i18next';
import { Screen, TabHeader } from '../../components/layout';

const ActivityLogScreen = () => {
  const { t } = useTranslation();
  return <Screen header={<TabHeader title={t('tabs.Activity')} />} />;
};

export default ActivityLogScreen;
