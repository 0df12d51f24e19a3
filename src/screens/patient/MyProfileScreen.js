import { useTranslation } from 'react-i18next';
import { Screen, TabHeader } from '../../components/layout';

const MyProfileScreen = () => {
  const { t } = useTranslation();
  return <Screen header={<TabHeader title={t('tabs.Profile')} />} />;
};

export default MyProfileScreen;
