import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSelectedQuestion } from '../../store/questionnaireEditorStore';
import { spacing } from '../../theme';
import { useContentInsets } from '../layout';
import { Card, Column, SectionTitle, StateMessage } from '../ui';
import QuestionFields from './QuestionFields';
import useQuestionTitle from './useQuestionTitle';

/** The selected question, beside the outline. */
const QuestionPane = () => {
  const { t } = useTranslation('forms', { keyPrefix: 'question' });
  const question = useSelectedQuestion();
  const title = useQuestionTitle();
  const insets = useContentInsets('split');

  return (
    <Column fill>
      <ScrollView
        key={question?.id}
        keyboardShouldPersistTaps="handled"
        nestedScrollEnabled
        contentContainerStyle={[
          styles.content,
          { paddingRight: insets.horizontal },
        ]}
      >
        {question ? (
          <>
            <SectionTitle title={title} />
            <QuestionFields question={question} />
          </>
        ) : (
          <Card style={styles.emptyCard}>
            <StateMessage
              icon="gesture-tap"
              title={t('noSelectionTitle')}
              message={t('noSelectionMessage')}
            />
          </Card>
        )}
      </ScrollView>
    </Column>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingLeft: spacing.sm,
    paddingBottom: spacing.lg,
  },
  emptyCard: { flexGrow: 1, justifyContent: 'center' },
});

export default QuestionPane;
