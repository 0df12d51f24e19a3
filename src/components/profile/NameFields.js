import { useTranslation } from 'react-i18next';
import { FormTextField } from '../form';
import { EqualColumns } from '../ui';
import { getFieldProps } from './fieldProps';

/** `nextField` follows the last name. */
const NameFields = ({ nextField, ...formProps }) => {
  const { t } = useTranslation('profile');
  return (
    <>
      <EqualColumns minWidth={130}>
        <FormTextField
          {...getFieldProps('firstName', formProps)}
          nextField="middleName"
          isRequired
        />
        <FormTextField
          {...getFieldProps('middleName', formProps)}
          nextField="lastName"
          isOptional
          aria-label={t('middleNameLabel')}
        />
      </EqualColumns>
      <FormTextField
        {...getFieldProps('lastName', formProps)}
        nextField={nextField}
        isRequired
      />
    </>
  );
};

export default NameFields;
