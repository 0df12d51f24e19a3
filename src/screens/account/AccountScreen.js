import { useTranslation } from 'react-i18next';
import AppLockRow from '../../components/account/AppLockRow';
import ClinicLinksCard from '../../components/account/ClinicLinksCard';
import SignOutButton from '../../components/account/SignOutButton';
import { Screen, StackHeader } from '../../components/layout';
import PersonHeading from '../../components/profile/PersonHeading';
import { Card, ListCard, ListRow, ThemedText } from '../../components/ui';
import { usePlatform } from '../../platform/PlatformContext';
import { useSessionUser } from '../../store/sessionStore';

const AccountScreen = ({ navigation }) => {
  const { t } = useTranslation('account');
  const { appVersion } = usePlatform().device.getDetails();
  const user = useSessionUser();
  const isPatient = user.role === 'patient';

  return (
    <Screen width="form" header={<StackHeader title={t('title')} />}>
      <Card variant="hero">
        <PersonHeading
          person={user}
          details={[t('signedInAs', { username: user.username }), user.orgName]}
        />
      </Card>
      {isPatient && <ClinicLinksCard />}
      <ListCard title={t('sections.security')}>
        {isPatient && <AppLockRow />}
        <ListRow
          icon="lock-outline"
          title={t('password.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        {isPatient && (
          <ListRow
            icon="trash-can-outline"
            tone="danger"
            title={t('delete.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        )}
      </ListCard>
      <SignOutButton />
      <ThemedText variant="small" color="textSubtle" align="center">
        {t('version', { version: appVersion })}
      </ThemedText>
    </Screen>
  );
};

export default AccountScreen;
