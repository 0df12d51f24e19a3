import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { formatAnswer, isSection } from '../../utils/answers';
import { Chip, KeyValueRow, Row, ThemedText } from '../ui';

const AnswerRow = ({ question, answer, isFlagged }) => {
  const { t } = useTranslation('precheckin');
  if (isSection(question)) {
    return (
      <ThemedText weight="semibold" tone="accent" style={styles.section}>
        {question.text}
      </ThemedText>
    );
  }

  const answerText = formatAnswer(question, answer);

  return (
    <KeyValueRow label={question.text}>
      {answerText ? (
        <Row wrap style={styles.answer}>
          <ThemedText
            selectable
            weight="semibold"
            color={isFlagged ? 'textDanger' : 'textDefault'}
          >
            {answerText}
          </ThemedText>
          {isFlagged && (
            <Chip icon="flag" tone="danger" label={t('submission.flagged')} />
          )}
        </Row>
      ) : (
        <ThemedText color="textPlaceholder">
          {t('submission.notAnswered')}
        </ThemedText>
      )}
    </KeyValueRow>
  );
};

const styles = StyleSheet.create({
  section: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  answer: { flexShrink: 1 },
});

export default AnswerRow;
