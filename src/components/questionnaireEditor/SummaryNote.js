import useIsNarrowLayout from '../../hooks/useIsNarrowLayout';
import { LeadingIcon, Row, ThemedText } from '../ui';

const SummaryNote = ({ icon, tone, text }) => {
  const isNarrow = useIsNarrowLayout();
  return (
    <Row align="flex-start" gap="xs">
      <LeadingIcon name={icon} size={18} tone={tone} />
      <ThemedText
        variant="small"
        weight="medium"
        tone={tone}
        numberOfLines={isNarrow ? 8 : 3}
      >
        {text}
      </ThemedText>
    </Row>
  );
};

export default SummaryNote;
