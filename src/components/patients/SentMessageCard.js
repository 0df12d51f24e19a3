import { useTranslation } from 'react-i18next';
import useClinicTime from '../../hooks/useClinicTime';
import MessageCard from '../messages/MessageCard';
import { Chip, Row } from '../ui';

const SentMessageCard = ({ message }) => {
  const { t } = useTranslation('patients');
  const { formatVisitTime } = useClinicTime();

  return (
    <MessageCard message={message}>
      <Row>
        {message.readAt ? (
          <Chip
            icon="check-all"
            tone="success"
            label={t('messages.read', {
              time: formatVisitTime(message.readAt),
            })}
          />
        ) : (
          <Chip
            icon="email-outline"
            tone="warning"
            label={t('messages.unread')}
          />
        )}
      </Row>
    </MessageCard>
  );
};

export default SentMessageCard;
