import { formatFullName, formatShortName } from '../../utils/names';
import { Avatar, Column, Decoration, Row, ThemedText } from '../ui';

/** The avatar and name of `person`, above one line for each non-empty string of `details`. */
const PersonHeading = ({ person, details }) => (
  <Row gap="md">
    <Decoration>
      <Avatar name={formatShortName(person)} tone="filled" size={56} />
    </Decoration>
    <Column fill>
      <ThemedText role="heading" variant="heading" weight="bold">
        {formatFullName(person)}
      </ThemedText>
      {details.filter(Boolean).map(detail => (
        <ThemedText key={detail} variant="small" color="textSubtle">
          {detail}
        </ThemedText>
      ))}
    </Column>
  </Row>
);

export default PersonHeading;
