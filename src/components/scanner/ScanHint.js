import { ThemedText } from '../ui';

/** Secondary text that can be read from arm's length. */
const ScanHint = ({ text }) => (
  <ThemedText
    variant="heading"
    weight="regular"
    color="textSubtle"
    align="center"
  >
    {text}
  </ThemedText>
);

export default ScanHint;
