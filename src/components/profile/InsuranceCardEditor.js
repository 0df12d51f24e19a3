import { useTranslation } from 'react-i18next';
import { FormSection } from '../form';
import { EqualColumns } from '../ui';
import InsuranceCardSideEditor from './InsuranceCardSideEditor';

/** Adds, replaces and removes the signed-in patient's card photos. Each change is saved at once. */
const InsuranceCardEditor = ({ profile }) => {
  const { t } = useTranslation('profile');
  return (
    <FormSection title={t('card.title')} hint={t('card.hint')}>
      <EqualColumns minWidth={110} gap="md">
        <InsuranceCardSideEditor side="front" imageId={profile.cardFrontId} />
        <InsuranceCardSideEditor side="back" imageId={profile.cardBackId} />
      </EqualColumns>
    </FormSection>
  );
};

export default InsuranceCardEditor;
