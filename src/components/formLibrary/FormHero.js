import { Card, Column, Decoration, IconTile, Row, ThemedText } from '../ui';

const FormHero = ({ icon, title, detail, chips }) => (
  <Card variant="hero">
    <Row gap="md">
      <Decoration>
        <IconTile icon={icon} tone="surface" />
      </Decoration>
      <Column fill>
        <ThemedText role="heading" variant="heading">
          {title}
        </ThemedText>
        <ThemedText variant="small" color="textSubtle">
          {detail}
        </ThemedText>
      </Column>
    </Row>
    <Row wrap gap="field">
      {chips}
    </Row>
  </Card>
);

export default FormHero;
