import { useTranslation } from 'react-i18next';
import AccountButton from '../../components/account/AccountButton';
import InstructionsWidget from '../../components/home/InstructionsWidget';
import LinkClinicWidget from '../../components/home/LinkClinicWidget';
import { Screen } from '../../components/layout';
import PushPermissionBanner from '../../components/notifications/PushPermissionBanner';
import { Row, ThemedText } from '../../components/ui';
import { useSessionUser } from '../../store/sessionStore';

const UnlinkedHomeScreen = () => {
  const { t } = useTranslation('home');
  const { firstName } = useSessionUser();

  return (
    <Screen
      width="form"
      header={
        <Row wrap justify="space-between">
          <ThemedText role="heading" variant="title">
            {t('welcome', { name: firstName })}
          </ThemedText>
          <AccountButton />
        </Row>
      }
    >
      <PushPermissionBanner />
      <InstructionsWidget />
      <LinkClinicWidget />
    </Screen>
  );
};

export default UnlinkedHomeScreen;
