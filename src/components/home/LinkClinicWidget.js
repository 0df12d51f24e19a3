import { useTranslation } from 'react-i18next';
import useLinkClinicForm from '../account/useLinkClinicForm';
import CodeField from '../auth/CodeField';
import { FormErrorNotice } from '../form';
import {
  Button,
  Card,
  IconTile,
  ReadOnlyContext,
  Row,
  ThemedText,
} from '../ui';

const LinkClinicWidget = () => {
  const { t } = useTranslation('home');
  const { form, mutation, submitForm, codeFieldProps } = useLinkClinicForm();

  return (
    <Card>
      <Row gap="md">
        <IconTile icon="link-variant" />
        <ThemedText role="heading" variant="heading">
          {t('linkTitle')}
        </ThemedText>
      </Row>
      <ReadOnlyContext value={mutation.isPending}>
        <CodeField {...codeFieldProps} />
      </ReadOnlyContext>
      <FormErrorNotice form={form} />
      <Button
        label={t('account:link.submit')}
        isBusy={mutation.isPending}
        onPress={submitForm}
      />
    </Card>
  );
};

export default LinkClinicWidget;
