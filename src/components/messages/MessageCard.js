import useClinicTime from '../../hooks/useClinicTime';
import { preventTimeBreak } from '../../utils/lineBreaks';
import { Card, Column, Decoration, Row, ThemedText } from '../ui';
import MessageIcon from './MessageIcon';

/** The full text of `message`, above `children`. */
const MessageCard = ({ message, children }) => {
  const { formatVisitTime } = useClinicTime();

  return (
    <Card>
      <Row gap="md" align="flex-start">
        <Decoration>
          <MessageIcon kind={message.kind} />
        </Decoration>
        <Column fill>
          <ThemedText selectable role="heading" variant="heading">
            {message.title}
          </ThemedText>
          <ThemedText variant="small" color="textSubtle">
            {preventTimeBreak(formatVisitTime(message.sentAt))}
          </ThemedText>
        </Column>
      </Row>
      <ThemedText selectable variant="paragraph">
        {message.body}
      </ThemedText>
      {children}
    </Card>
  );
};

export default MessageCard;
