import { useTranslation } from 'react-i18next';
import { Screen, TabHeader } from '../../components/layout';

const AppointmentListScreen = () => {
  const { t } = useTranslation();
  return <Screen header={<TabHeader title={t('tabs.Appointments')} />} />;
};

export default AppointmentListScreen;
