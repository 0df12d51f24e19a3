import { useTranslation } from 'react-i18next';
import { useMessageQuery } from '../../api/services/messages';
import RetryNotice from '../feedback/RetryNotice';
import MessageCard from './MessageCard';
import MessageSkeleton from './MessageSkeleton';

/**
 * The message that a visit was opened from. The visit does not wait for it. Until `isVisitLoaded`,
 * the visit's loading or error state stands for both.
 */
const VisitMessage = ({ messageId, isVisitLoaded }) => {
  const { t } = useTranslation('messages');
  const query = useMessageQuery(messageId);
  if (query.data) {
    return <MessageCard message={query.data} />;
  }
  if (!isVisitLoaded) {
    return null;
  }
  return query.isError ? (
    <RetryNotice query={query} message={t('detail.loadFailed')} />
  ) : (
    <MessageSkeleton />
  );
};

export default VisitMessage;
