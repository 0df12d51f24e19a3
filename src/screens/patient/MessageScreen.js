import { useTranslation } from 'react-i18next';
import { useMessageQuery } from '../../api/services/messages';
import { QueryContent } from '../../components/feedback';
import { Screen, StackHeader } from '../../components/layout';
import ClinicPhonesCard from '../../components/messages/ClinicPhonesCard';
import MessageCard from '../../components/messages/MessageCard';
import MessageSkeleton from '../../components/messages/MessageSkeleton';

const MessageScreen = ({ route }) => {
  const { t } = useTranslation('messages');
  const query = useMessageQuery(route.params.messageId);

  return (
    <Screen header={<StackHeader title={t('detail.title')} />}>
      <QueryContent query={query} skeleton={<MessageSkeleton />}>
        {message => (
          <>
            <MessageCard message={message} />
            <ClinicPhonesCard />
          </>
        )}
      </QueryContent>
    </Screen>
  );
};

export default MessageScreen;
