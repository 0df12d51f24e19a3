import { useTranslation } from 'react-i18next';
import { FormTextField } from '../form';

const MAX_REASON_LENGTH = 200;

/** The `reason` field of a form. It takes the props of FormTextField. */
const ReasonField = fieldProps => {
  const { t } = useTranslation('appointments');
  return (
    <FormTextField
      name="reason"
      isRequired
      label={t('visit.reason')}
      placeholder={t('request.reasonPlaceholder')}
      characterLimit={MAX_REASON_LENGTH}
      lineCount={1}
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      {...fieldProps}
    />
  );
};

export default ReasonField;
