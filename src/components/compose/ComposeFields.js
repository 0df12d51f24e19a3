import { useTranslation } from 'react-i18next';
import { FormTextField } from '../form';
import { Card } from '../ui';

const MAX_TITLE_LENGTH = 200;
const MAX_BODY_LENGTH = 4000;

const ComposeFields = ({ form }) => {
  const { t } = useTranslation('compose');
  return (
    <Card>
      <FormTextField
        form={form}
        name="title"
        nextField="body"
        isRequired
        label={t('fields.title')}
        characterLimit={MAX_TITLE_LENGTH}
        autoComplete="off"
      />
      <FormTextField
        form={form}
        name="body"
        isRequired
        label={t('fields.body')}
        hint={t('privacyHint')}
        characterLimit={MAX_BODY_LENGTH}
        lineCount={5}
        autoComplete="off"
      />
    </Card>
  );
};

export default ComposeFields;
