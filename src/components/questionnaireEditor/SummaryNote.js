import { Icon, Row, ThemedText } from '../ui';

const SummaryNote = ({ icon, tone, text }) => (
  <Row align="flex-start" gap="xs">
    <Icon name={icon} size={18} tone={tone} />
    <ThemedText variant="small" weight="medium" tone={tone} numberOfLines={3}>
      {text}
    </ThemedText>
  </Row>
);

export default SummaryNote;
