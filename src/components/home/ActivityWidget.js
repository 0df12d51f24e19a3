import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMessagesQuery, useUnreadCount } from '../../api/services/messages';
import useClinicTime from '../../hooks/useClinicTime';
import { preventTimeBreak } from '../../utils/lineBreaks';
import { Icon, Row, ThemedText } from '../ui';
import SummaryWidget from './SummaryWidget';

const ActivityWidget = ({ now }) => {
  const { t } = useTranslation('home', { keyPrefix: 'activity' });
  const navigation = useNavigation();
  const { formatInstant, formatTime, getCalendarDate } = useClinicTime();
  const query = useMessagesQuery();
  const unreadCount = useUnreadCount();

  const describeLatest = ({ sentAt }) =>
    getCalendarDate(sentAt) === getCalendarDate(now)
      ? t('latestToday', { time: preventTimeBreak(formatTime(sentAt)) })
      : t('latestEarlier', { day: formatInstant(sentAt, 'monthAndDay') });

  return (
    <SummaryWidget
      icon="bell-outline"
      title={t('title')}
      query={query}
      onPress={() => navigation.navigate('Activity')}
    >
      {({ items: [latestMessage] }) => (
        <>
          {unreadCount > 0 ? (
            <Row gap="field">
              <Icon name="circle" size={10} tone="accent" />
              <ThemedText variant="small" weight="semibold" tone="accent">
                {t('unread', { count: unreadCount })}
              </ThemedText>
            </Row>
          ) : (
            <ThemedText variant="small" color="textSubtle">
              {t(latestMessage ? 'allRead' : 'empty')}
            </ThemedText>
          )}
          {latestMessage && (
            <ThemedText variant="small" color="textSubtle">
              {describeLatest(latestMessage)}
            </ThemedText>
          )}
        </>
      )}
    </SummaryWidget>
  );
};

export default ActivityWidget;
