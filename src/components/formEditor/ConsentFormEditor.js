import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  DiscardChangesGuard,
  FormErrorNotice,
  FormTextField,
  useFormSubmit,
} from '../form';
import { Card, Column, EqualColumns } from '../ui';
import LiveConsentPreview from './LiveConsentPreview';
import NextVersionHint from './NextVersionHint';
import PublishingScreen from './PublishingScreen';
import useIsSplitLayout from './useIsSplitLayout';
import usePublisher from './usePublisher';

const MAX_BODY_LENGTH = 50000;

const ConsentFormEditor = ({ publishedForm }) => {
  const { t } = useTranslation('forms');
  const isSplitLayout = useIsSplitLayout();
  const form = useForm({
    defaultValues: {
      title: publishedForm?.title ?? '',
      body: publishedForm?.body ?? '',
    },
  });
  const publisher = usePublisher('consent', publishedForm);
  const { mutation, buildVariables, onSuccess } = publisher;
  const publishForm = useFormSubmit(form, mutation, {
    buildVariables,
    onSuccess,
  });

  return (
    <PublishingScreen
      publisher={publisher}
      errorNotice={<FormErrorNotice form={form} />}
      buildPreview={() => ({ ...form.getValues() })}
      onPublish={publishForm}
    >
      <EqualColumns gap="lg">
        <Column gap="md">
          <NextVersionHint publishedForm={publishedForm} />
          <Card>
            <FormTextField
              form={form}
              name="title"
              nextField="body"
              isRequired
              label={t('titleLabel')}
              placeholder={t('consent.titlePlaceholder')}
              autoComplete="off"
            />
            <FormTextField
              form={form}
              name="body"
              isRequired
              label={t('consent.bodyLabel')}
              placeholder={t('consent.bodyPlaceholder')}
              hint={t('consent.bodyHint')}
              characterLimit={MAX_BODY_LENGTH}
              lineCount={12}
              scrollEnabled={false}
              autoComplete="off"
            />
          </Card>
        </Column>
        {isSplitLayout && <LiveConsentPreview form={form} />}
      </EqualColumns>
      <DiscardChangesGuard
        isDirty={form.formState.isDirty}
        mutation={mutation}
      />
    </PublishingScreen>
  );
};

export default ConsentFormEditor;
