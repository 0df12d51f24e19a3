import { useTranslation } from 'react-i18next';
import { Notice } from '../ui';

const NextVersionHint = ({ publishedForm }) => {
  const { t } = useTranslation('forms');
  return publishedForm ? (
    <Notice
      icon="history"
      message={t('publish.nextVersion', { version: publishedForm.version + 1 })}
    />
  ) : null;
};

export default NextVersionHint;
