import { useTranslation } from 'react-i18next';
import { Screen, TabHeader } from '../../components/layout';

const RequestQueueScreen = () => {
  const { t } = useTranslation();
  return <Screen header={<TabHeader title={t('tabs.Requests')} />} />;
};

export default RequestQueueScreen;
