import { FormTextField } from '../form';
import { getFieldProps } from './fieldProps';

const InsuranceFields = formProps => (
  <>
    <FormTextField
      {...getFieldProps('insurancePayer', formProps)}
      nextField="memberId"
    />
    <FormTextField
      {...getFieldProps('memberId', formProps)}
      nextField="groupNumber"
      autoCapitalize="characters"
    />
    <FormTextField
      {...getFieldProps('groupNumber', formProps)}
      autoCapitalize="characters"
      returnKeyType="done"
    />
  </>
);

export default InsuranceFields;
