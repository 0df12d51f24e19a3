import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ConsentFormCard from '../submission/ConsentFormCard';
import { Column, SectionTitle } from '../ui';

const LiveConsentPreview = ({ form }) => {
  const { t } = useTranslation('forms');
  const { title, body } = useWatch({ control: form.control });

  return (
    <Column gap="md">
      <SectionTitle title={t('preview.sectionTitle')} />
      <ConsentFormCard title={title.trim() || t('untitled')} body={body} />
    </Column>
  );
};

export default LiveConsentPreview;
