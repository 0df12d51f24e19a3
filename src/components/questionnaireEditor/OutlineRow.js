import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getQuestionError,
  useEditorState,
} from '../../store/questionnaireEditorStore';
import { createThemedStyles, spacing } from '../../theme';
import { formatExcerpt } from '../../utils/questionnaireDraft/questions';
import { Card, IconButton, Row, Touchable } from '../ui';
import OutlineRowActions from './OutlineRowActions';
import QuestionSummary from './QuestionSummary';

const OutlineRow = ({
  question,
  number,
  conditionText,
  isExpanded,
  onOpen,
  onExpand,
  onChoosePosition,
}) => {
  const { t } = useTranslation('forms');
  const styles = useStyles();
  const error = useEditorState(state => getQuestionError(state, question.id));
  const isSelected = useEditorState(
    state => state.selectedQuestionId === question.id,
  );

  return (
    <Card
      variant={error ? 'invalid' : 'plain'}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <Row gap="xxs">
        <Touchable
          accessibilityHint={number && t('question.title', { number })}
          onPress={() => onOpen(question.id)}
          style={styles.summary}
        >
          <QuestionSummary
            question={question}
            number={number}
            conditionText={conditionText}
            error={error}
            isSelected={isSelected}
          />
        </Touchable>
        <IconButton
          isPlain
          icon={isExpanded ? 'chevron-up' : 'dots-vertical'}
          label={t('outline.actions', { text: formatExcerpt(question) })}
          aria-expanded={isExpanded}
          onPress={() => onExpand(isExpanded ? null : question.id)}
        />
      </Row>
      {isExpanded && (
        <OutlineRowActions
          key={question.id}
          question={question}
          onChoosePosition={onChoosePosition}
        />
      )}
    </Card>
  );
};

const useStyles = createThemedStyles(colors => ({
  card: { gap: 0, padding: 0, marginBottom: spacing.sm },
  selectedCard: { borderColor: colors.controlBorderActive },
  summary: { flex: 1, paddingVertical: spacing.md, paddingLeft: spacing.md },
}));

export default memo(OutlineRow);
