import { Avatar, Card, Column, Decoration, Row, ThemedText } from '../ui';
import ProviderStatusChip from './ProviderStatusChip';

const ProviderHero = ({ provider }) => (
  <Card variant="hero">
    <Row gap="md" align="flex-start">
      <Decoration>
        <Avatar name={provider.displayName} tone="filled" size={56} />
      </Decoration>
      <Column fill gap="field">
        <Column>
          <ThemedText role="heading" variant="heading" weight="bold">
            {provider.displayName}
          </ThemedText>
          {Boolean(provider.specialty) && (
            <ThemedText variant="small" color="textSubtle">
              {provider.specialty}
            </ThemedText>
          )}
        </Column>
        <Row>
          <ProviderStatusChip provider={provider} tone="surface" />
        </Row>
      </Column>
    </Row>
  </Card>
);

export default ProviderHero;
