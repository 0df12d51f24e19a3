import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSignInMutation } from '../../api/services/auth';
import BrandBackdrop from '../../components/auth/BrandBackdrop';
import BrandHeader from '../../components/auth/BrandHeader';
import SignInForm from '../../components/auth/SignInForm';
import { Screen } from '../../components/layout';
import {
  Button,
  Card,
  Column,
  Notice,
  ThemedText,
  Touchable,
} from '../../components/ui';
import { useSessionStore } from '../../store/sessionStore';
import { boxShadows, radii, spacing } from '../../theme';

const SignInScreen = ({ navigation }) => {
  const { t } = useTranslation('auth');
  const signInMutation = useSignInMutation();
  const expiredUser = useSessionStore(state => state.expiredUser);

  return (
    <Screen width="form" backdrop={<BrandBackdrop height="46%" />}>
      <Column justify="center" style={styles.brand}>
        <BrandHeader tagline={t('tagline')} />
      </Column>
      <Card style={styles.card}>
        <ThemedText role="heading" variant="title">
          {t('signIn.title')}
        </ThemedText>
        {expiredUser && (
          <Notice
            tone="warning"
            icon="clock-outline"
            message={t('signIn.expired')}
          />
        )}
        <Column gap="xs">
          <SignInForm
            initialUsername={expiredUser?.username}
            mutation={signInMutation}
          />
          <Touchable
            onPress={() => navigation.navigate('RedeemAccessCode')}
            style={styles.link}
          >
            <ThemedText
              variant="small"
              weight="semibold"
              tone="accent"
              align="center"
            >
              {t('signIn.redeem')}
            </ThemedText>
          </Touchable>
        </Column>
      </Card>
      <Column gap="sm" style={styles.signUp}>
        <ThemedText color="textSubtle" align="center">
          {t('signIn.newUser')}
        </ThemedText>
        <Button
          label={t('signUp.title')}
          variant="outline"
          onPress={() => navigation.navigate('SignUp')}
        />
      </Column>
    </Screen>
  );
};

const styles = StyleSheet.create({
  brand: { flexGrow: 1, paddingBottom: spacing.sm },
  card: {
    paddingBottom: spacing.xs,
    borderRadius: radii.hero,
    boxShadow: boxShadows.floating,
  },
  link: { justifyContent: 'center' },
  signUp: { paddingTop: spacing.md, paddingHorizontal: spacing.lg },
});

export default SignInScreen;
