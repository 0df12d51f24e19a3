import { useTranslation } from 'react-i18next';
import { useSignInMutation } from '../../api/services/auth';
import BrandBackdrop from '../../components/auth/BrandBackdrop';
import BrandHeader from '../../components/auth/BrandHeader';
import SignInForm from '../../components/auth/SignInForm';
import { Screen } from '../../components/layout';
import { Card, ThemedText } from '../../components/ui';

const SignInScreen = () => {
  const { t } = useTranslation('auth');
  const signInMutation = useSignInMutation();

  return (
    <Screen width="form" backdrop={<BrandBackdrop height="48%" />}>
      <BrandHeader tagline={t('tagline')} />
      <Card gap="lg">
        <ThemedText role="heading" variant="title">
          {t('signIn.title')}
        </ThemedText>
        <SignInForm mutation={signInMutation} />
      </Card>
    </Screen>
  );
};

export default SignInScreen;
