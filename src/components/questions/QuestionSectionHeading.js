import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { ThemedText } from '../ui';

/** A longer text is an instruction, and is set as a paragraph. */
const MAX_HEADING_LENGTH = 80;

const QuestionSectionHeading = ({ text }) =>
  text.length > MAX_HEADING_LENGTH ? (
    <ThemedText weight="medium" style={styles.text}>
      {text}
    </ThemedText>
  ) : (
    <ThemedText role="heading" variant="heading" style={styles.text}>
      {text}
    </ThemedText>
  );

const styles = StyleSheet.create({
  text: { paddingTop: spacing.sm, paddingHorizontal: spacing.xxs },
});

export default memo(QuestionSectionHeading);
