import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useMarkMessageReadMutation } from '../../api/services/messages';
import { isLongMessage } from '../../utils/messages';
import { PagedList } from '../layout';
import ActivityDayTitle from './ActivityDayTitle';
import ActivityRow from './ActivityRow';
import useActivityItems from './useActivityItems';

const getItemType = item => item.type;

/** `query` is the result of useMessagesQuery. */
const ActivityList = ({ query }) => {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const { mutate: markMessageRead } = useMarkMessageReadMutation();
  const items = useActivityItems(query.data?.items);

  const openMessage = useCallback(
    message => {
      const { id: messageId, appointmentId, readAt } = message;
      if (!readAt) {
        markMessageRead(messageId);
      }
      if (!appointmentId) {
        navigation.navigate('Message', { messageId });
      } else if (isLongMessage(message)) {
        navigation.navigate('Visit', { appointmentId, messageId });
      } else {
        navigation.navigate('Visit', { appointmentId });
      }
    },
    [markMessageRead, navigation],
  );

  const renderItem = useCallback(
    ({ item }) =>
      item.type === 'day' ? (
        <ActivityDayTitle date={item.date} />
      ) : (
        <ActivityRow {...item} onOpen={openMessage} />
      ),
    [openMessage],
  );

  return (
    <PagedList
      query={query}
      items={items}
      getItemType={getItemType}
      renderItem={renderItem}
      ItemSeparatorComponent={null}
      emptyMessage={{
        icon: 'bell-outline',
        title: t('empty.title'),
        message: t('empty.message'),
        action: {
          label: t('empty.action'),
          onPress: () => navigation.navigate('Appointments'),
        },
      }}
    />
  );
};

export default ActivityList;
