import { useTranslation } from 'react-i18next';
import { Notice } from '../ui';

const CutoffNotice = () => {
  const { t } = useTranslation('appointments');
  return (
    <Notice
      tone="warning"
      icon="clock-alert-outline"
      title={t('cutoff.title')}
      message={t('cutoff.message')}
    />
  );
};

export default CutoffNotice;
