import { ThemedText } from '../ui';

/** One line of secondary text, with a dot between its `parts`. */
const DetailLine = ({ parts, ...textProps }) => (
  <ThemedText variant="small" color="textSubtle" {...textProps}>
    {parts.filter(Boolean).join(' · ')}
  </ThemedText>
);

export default DetailLine;
