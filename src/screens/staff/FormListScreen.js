import { useTranslation } from 'react-i18next';
import { Screen, TabHeader } from '../../components/layout';

const FormListScreen = () => {
  const { t } = useTranslation();
  return <Screen header={<TabHeader title={t('tabs.Forms')} />} />;
};

export default FormListScreen;
