import { Icon, Row, ThemedText } from '../ui';

const StepHint = ({ icon = 'information-outline', text }) => (
  <Row align="flex-start">
    <Icon name={icon} size={20} />
    <ThemedText variant="small" color="textSubtle">
      {text}
    </ThemedText>
  </Row>
);

export default StepHint;
