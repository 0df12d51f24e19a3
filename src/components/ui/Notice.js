import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useAnnouncement from '../../hooks/useAnnouncement';
import { radii, spacing, useTheme } from '../../theme';
import Column from './Column';
import Icon from './Icon';
import IconButton from './IconButton';
import LeadingIcon from './LeadingIcon';
import Row from './Row';
import ThemedText from './ThemedText';
import Touchable from './Touchable';

const DEFAULT_ICONS = {
  accent: 'information-outline',
  neutral: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

/** An inline banner. `children` go under the text. The danger tone is announced as an alert. */
const Notice = ({
  tone = 'accent',
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  onPress,
  onDismiss,
  children,
}) => {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const isAlert = tone === 'danger';
  const Container = onPress ? Touchable : View;
  useAnnouncement(isAlert && message);

  return (
    <Container
      role={isAlert ? 'alert' : undefined}
      onPress={onPress}
      style={[styles.notice, { backgroundColor: tones[tone].background }]}
    >
      <Row gap="md" align="flex-start">
        <LeadingIcon name={icon} tone={tone} />
        <Column fill>
          {Boolean(title) && (
            <ThemedText weight="semibold" tone={tone}>
              {title}
            </ThemedText>
          )}
          {Boolean(message) && (
            <ThemedText variant="small" tone={tone}>
              {message}
            </ThemedText>
          )}
        </Column>
        {onPress && <Icon name="chevron-right" size={24} tone={tone} />}
        {onDismiss && (
          <View style={styles.dismissButton}>
            <IconButton
              isPlain
              icon="close"
              tone={tone}
              label={t('actions.dismiss')}
              onPress={onDismiss}
            />
          </View>
        )}
      </Row>
      {children}
    </Container>
  );
};

const styles = StyleSheet.create({
  notice: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
  },
  dismissButton: { margin: -14 },
});

export default Notice;
