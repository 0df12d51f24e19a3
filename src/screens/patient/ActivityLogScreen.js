import { useTranslation } from 'react-i18next';
import { useMessagesQuery } from '../../api/services/messages';
import { Screen, TabHeader } from '../../components/layout';
import ActivityList from '../../components/messages/ActivityList';
import { Chip } from '../../components/ui';

const ActivityLogScreen = () => {
  const { t } = useTranslation('messages');
  const query = useMessagesQuery();
  const count = query.data?.unreadCount;

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader
          title={t('title')}
          action={
            count > 0 && (
              <Chip label={t('unreadCount', { count })} tone="Confirmed" />
            )
          }
        />
      }
      offlineNotice={{ updatedAt: query.dataUpdatedAt }}
    >
      <ActivityList query={query} />
    </Screen>
  );
};

export default ActivityLogScreen;
