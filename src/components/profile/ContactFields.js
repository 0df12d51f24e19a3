import { useTranslation } from 'react-i18next';
import { FormTextField } from '../form';
import { EqualColumns } from '../ui';
import { getFieldProps } from './fieldProps';

// Catches a plainly incomplete address. The server applies the full rules.
const EMAIL_PATTERN = /.@.+\../;

const ContactFields = ({ nextField, ...formProps }) => {
  const { t } = useTranslation('profile');
  return (
    <>
      <FormTextField
        {...getFieldProps('phone', formProps)}
        nextField="email"
        icon="phone-outline"
        inputMode="tel"
      />
      <FormTextField
        {...getFieldProps('email', formProps)}
        nextField="addressLine"
        icon="email-outline"
        inputMode="email"
        autoCapitalize="none"
        validate={email => EMAIL_PATTERN.test(email) || t('invalidEmail')}
      />
      <FormTextField
        {...getFieldProps('addressLine', formProps)}
        nextField="city"
        icon="home-outline"
      />
      <EqualColumns minWidth={130}>
        <FormTextField
          {...getFieldProps('city', formProps)}
          nextField="postcode"
        />
        <FormTextField
          {...getFieldProps('postcode', formProps)}
          nextField={nextField}
          autoCapitalize="characters"
        />
      </EqualColumns>
    </>
  );
};

export default ContactFields;
