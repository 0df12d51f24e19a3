import { useTranslation } from 'react-i18next';
import BirthDateField from '../profile/BirthDateField';
import { Card } from '../ui';
import CodeField from './CodeField';

/** The fields `code` and `dob`. Other props go to the birth date, which is the last field. */
const AccessCodeSection = ({ form, ...birthDateProps }) => {
  const { t } = useTranslation('auth');
  return (
    <Card>
      <CodeField
        form={form}
        name="code"
        nextField="dob"
        label={t('accessCode')}
      />
      <BirthDateField form={form} {...birthDateProps} />
    </Card>
  );
};

export default AccessCodeSection;
