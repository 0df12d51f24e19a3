import { useTranslation } from 'react-i18next';
import { FormSection } from '../form';
import BirthDateField from './BirthDateField';
import ContactFields from './ContactFields';
import InsuranceFields from './InsuranceFields';
import NameFields from './NameFields';

/**
 * The cards of a useProfileForm `form`. Only staff, with `isStaffEntry`, can edit the birth date.
 * `nameFooter` ends the first card.
 */
const ProfileFields = ({ form, isStaffEntry = false, nameFooter }) => {
  const { t } = useTranslation('profile');
  const formProps = { form, isStaffEntry };

  return (
    <>
      <FormSection title={t('sections.name')} hint={t('sections.nameHint')}>
        <NameFields {...formProps} nextField={isStaffEntry ? 'dob' : 'phone'} />
        {isStaffEntry && <BirthDateField form={form} nextField="phone" />}
        {nameFooter}
      </FormSection>
      <FormSection title={t('sections.contact')}>
        <ContactFields {...formProps} nextField="insurancePayer" />
      </FormSection>
      <FormSection
        title={t('sections.insurance')}
        hint={t('sections.insuranceHint')}
      >
        <InsuranceFields {...formProps} />
      </FormSection>
    </>
  );
};

export default ProfileFields;
