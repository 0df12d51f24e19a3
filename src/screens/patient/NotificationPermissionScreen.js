import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen } from '../../components/layout';
import NotificationIllustration from '../../components/notifications/NotificationIllustration';
import {
  Button,
  Column,
  ListCard,
  ListRow,
  ThemedText,
} from '../../components/ui';
import useExternalLinks from '../../hooks/useExternalLinks';
import usePermission from '../../hooks/usePermission';
import { completePushPrompt } from '../../store/sessionStore';
import { spacing } from '../../theme';

const BENEFIT_ICONS = {
  reminders: 'calendar-clock-outline',
  precheckin: 'clipboard-edit-outline',
  messages: 'message-text-outline',
};

const NotificationPermissionScreen = () => {
  const { t } = useTranslation('notifications');
  const { status, requestPermission } = usePermission('push');
  const { openSettings } = useExternalLinks();
  // An earlier user of the phone may have answered the system's prompt, which appears only once.
  const isGranted = status === 'granted';
  const isDenied = status === 'denied';

  const enableNotifications = () =>
    isDenied
      ? openSettings().then(completePushPrompt)
      : requestPermission(completePushPrompt);

  const footer = isGranted ? (
    <Button label={t('common:actions.continue')} onPress={completePushPrompt} />
  ) : (
    <>
      <Button
        label={t(isDenied ? 'common:actions.openSettings' : 'allow')}
        onPress={enableNotifications}
      />
      <Button
        label={t('prompt.skip')}
        variant="text"
        size="compact"
        onPress={completePushPrompt}
      />
    </>
  );

  return (
    <Screen width="form" footer={footer} offlineNotice={false}>
      <Column gap="xl">
        <NotificationIllustration />
        <Column gap="sm" style={styles.introduction}>
          <ThemedText role="heading" variant="display" align="center">
            {t(isGranted ? 'prompt.grantedTitle' : 'prompt.title')}
          </ThemedText>
          <ThemedText variant="paragraph" color="textSubtle" align="center">
            {t('prompt.message')}
          </ThemedText>
        </Column>
        <ListCard>
          {Object.entries(BENEFIT_ICONS).map(([name, icon]) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`prompt.${name}.title`)}
              subtitle={t(`prompt.${name}.detail`)}
            />
          ))}
        </ListCard>
      </Column>
    </Screen>
  );
};

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: spacing.md },
});

export default NotificationPermissionScreen;
