import { useTranslation } from 'react-i18next';
import { useMessageQuery } from '../../api/services/messages';
import { hasRefreshError } from '../feedback/RefreshErrorNotice';
import RetryNotice from '../feedback/RetryNotice';
import MessageCard from './MessageCard';
import MessageSkeleton from './MessageSkeleton';

/** The message that the visit of `visitQuery` was opened from. The visit does not wait for it. */
const VisitMessage = ({ messageId, visitQuery }) => {
  const { t } = useTranslation('messages');
  // Enabling the query repeats a failed load, so the visit's Retry also loads the message.
  const query = useMessageQuery(messageId, { enabled: !visitQuery.isError });
  if (query.data) {
    return <MessageCard message={query.data} />;
  }
  // The visit's skeleton or Retry stands for both.
  if (!visitQuery.data || hasRefreshError(visitQuery)) {
    return null;
  }
  // A disabled query does not load, so its skeleton would never end.
  return query.isError || !query.isEnabled ? (
    <RetryNotice query={query} message={t('detail.loadFailed')} />
  ) : (
    <MessageSkeleton />
  );
};

export default VisitMessage;
