import { Card, Decoration, IconTile, Row, ThemedText } from '../ui';

/** Says what the form under it is for. */
const IntroCard = ({ icon, title, message }) => (
  <Card variant="hero" gap="sm">
    <Row gap="md">
      <Decoration>
        <IconTile icon={icon} tone="surface" />
      </Decoration>
      <ThemedText role="heading" variant="heading">
        {title}
      </ThemedText>
    </Row>
    <ThemedText color="textSubtle">{message}</ThemedText>
  </Card>
);

export default IntroCard;
