import { useMessageQuery } from '../../api/services/messages';
import MessageCard from './MessageCard';

/** The message that a visit was opened from. The visit does not wait for it. */
const VisitMessage = ({ messageId }) => {
  const { data: message } = useMessageQuery(messageId);
  return message ? <MessageCard message={message} /> : null;
};

export default VisitMessage;
