import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { describeConditions } from '../../utils/questionnaireDraft/conditions';
import { numberQuestions } from '../../utils/questionnaireDraft/questions';
import useIsSplitLayout from '../formEditor/useIsSplitLayout';
import { useContentInsets } from '../layout';
import MoveQuestionSheet from './MoveQuestionSheet';
import OutlineFooter from './OutlineFooter';
import OutlineHeader from './OutlineHeader';
import OutlineRow from './OutlineRow';
import useOutlineQuestions from './useOutlineQuestions';

// Anchoring would scroll the list whenever its first visible row is the one that moves.
const SCROLL_ANCHORING = { disabled: true };

const getQuestionId = question => question.id;

const OutlineList = ({ ref, publishedForm, onOpenQuestion, onAddQuestion }) => {
  const questions = useOutlineQuestions(ref);
  const isSplitLayout = useIsSplitLayout();
  const insets = useContentInsets(isSplitLayout ? 'split' : 'content');
  const [expandedId, setExpandedId] = useState(null);
  const [isMoveSheetOpen, setIsMoveSheetOpen] = useState(false);
  const openMoveSheet = useCallback(() => setIsMoveSheetOpen(true), []);
  const numbers = numberQuestions(questions);
  const expandedQuestion = questions.find(({ id }) => id === expandedId);

  const renderItem = ({ item: question }) => (
    <OutlineRow
      question={question}
      number={numbers.get(question.id)}
      conditionText={describeConditions(question, questions, numbers)}
      isExpanded={question.id === expandedId}
      onOpen={onOpenQuestion}
      onExpand={setExpandedId}
      onChoosePosition={openMoveSheet}
    />
  );

  return (
    <>
      <FlashList
        ref={ref}
        data={questions}
        keyExtractor={getQuestionId}
        renderItem={renderItem}
        ListHeaderComponent={
          <OutlineHeader
            publishedForm={publishedForm}
            questionCount={numbers.size}
          />
        }
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={
          <OutlineFooter
            isEmpty={questions.length === 0}
            onAddQuestion={onAddQuestion}
          />
        }
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingLeft: insets.horizontal,
          paddingRight: isSplitLayout ? spacing.sm : insets.horizontal,
          paddingBottom: spacing.lg,
        }}
      />
      {expandedQuestion && (
        <MoveQuestionSheet
          isOpen={isMoveSheetOpen}
          question={expandedQuestion}
          onHidden={index =>
            ref.current.scrollToIndex({ index, viewPosition: 0.5 })
          }
          onClose={() => setIsMoveSheetOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs, paddingBottom: spacing.md },
});

export default OutlineList;
