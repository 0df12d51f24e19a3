import { useTranslation } from 'react-i18next';
import useLinkClinicForm from '../../components/account/useLinkClinicForm';
import CodeField from '../../components/auth/CodeField';
import IntroCard from '../../components/auth/IntroCard';
import { FormScreen } from '../../components/form';
import { Card } from '../../components/ui';
import { useSessionUser } from '../../store/sessionStore';

const LinkClinicScreen = ({ navigation }) => {
  const { t } = useTranslation('account', { keyPrefix: 'link' });
  const { orgName } = useSessionUser();
  const { form, mutation, submitForm, codeFieldProps } = useLinkClinicForm({
    onSuccess: () => navigation.popTo('Tabs', { screen: 'Home' }),
  });

  return (
    <FormScreen
      title={t('title')}
      form={form}
      mutation={mutation}
      submitLabel={t('submit')}
      onSubmit={submitForm}
    >
      <IntroCard
        icon="link-variant"
        title={t('introTitle')}
        message={t('introMessage', { clinic: orgName })}
      />
      <Card>
        <CodeField {...codeFieldProps} />
      </Card>
    </FormScreen>
  );
};

export default LinkClinicScreen;
