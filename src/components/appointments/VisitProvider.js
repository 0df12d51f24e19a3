import { Avatar, Column, Decoration, Row, ThemedText } from '../ui';

/** Who the visit is with and where, for a hero card. */
const VisitProvider = ({ appointment: { provider, location } }) => (
  <Row gap="md">
    <Decoration>
      <Avatar name={provider.displayName} tone="surface" size={44} />
    </Decoration>
    <Column fill>
      <ThemedText weight="semibold">{provider.displayName}</ThemedText>
      <ThemedText variant="small" color="textSubtle">
        {[provider.specialty, location.name].filter(Boolean).join(' · ')}
      </ThemedText>
    </Column>
  </Row>
);

export default VisitProvider;
