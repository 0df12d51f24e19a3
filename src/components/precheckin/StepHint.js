import { LeadingIcon, Row, ThemedText } from '../ui';

const StepHint = ({ icon = 'information-outline', text }) => (
  <Row align="flex-start">
    <LeadingIcon name={icon} />
    <ThemedText variant="small" color="textSubtle">
      {text}
    </ThemedText>
  </Row>
);

export default StepHint;
