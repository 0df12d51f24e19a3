import { useTranslation } from 'react-i18next';
import useIsNarrowLayout from '../../hooks/useIsNarrowLayout';
import { FIXED_SHAPE_MAX_FONT_SCALE } from '../../theme';
import { isSection } from '../../utils/answers';
import {
  hasCustomOptions,
  hasText,
  listFlaggedOptions,
} from '../../utils/questionnaireDraft/questions';
import DetailLine from '../frontDesk/DetailLine';
import { Column, Icon, Row, ThemedText, Tile } from '../ui';
import SummaryNote from './SummaryNote';

const NUMBER_TILE_SIZE = 36;

const QuestionSummary = ({
  question,
  number,
  conditionText,
  error,
  isSelected,
}) => {
  const { t } = useTranslation('forms');
  const isNarrow = useIsNarrowLayout();
  const isAnswerable = !isSection(question);
  const unselectedTone = isAnswerable ? 'accent' : 'neutral';
  const tone = isSelected ? 'filled' : unselectedTone;
  const flaggedTexts = listFlaggedOptions(question).map(({ text }) => text);

  return (
    <Row align="flex-start" gap="md">
      <Tile isRound size={NUMBER_TILE_SIZE} tone={tone}>
        {isAnswerable ? (
          <ThemedText
            variant="chip"
            tone={tone}
            maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
          >
            {number}
          </ThemedText>
        ) : (
          <Icon name="format-title" size={20} tone={tone} />
        )}
      </Tile>
      <Column fill gap="xxs">
        <ThemedText
          weight={isAnswerable ? 'medium' : 'bold'}
          color={hasText(question) ? 'textDefault' : 'textPlaceholder'}
          numberOfLines={isNarrow ? 8 : 2}
        >
          {question.text.trim() || t('outline.untitled')}
        </ThemedText>
        <DetailLine
          parts={[
            t(`types.${question.type}.label`),
            hasCustomOptions(question) &&
              t('optionCount', {
                count: question.options.filter(hasText).length,
              }),
            isAnswerable && question.required && t('question.required'),
            isAnswerable && question.carryOver && t('outline.carriesOver'),
          ]}
        />
        {Boolean(conditionText) && (
          <SummaryNote
            icon="source-branch"
            tone="accent"
            text={conditionText}
          />
        )}
        {flaggedTexts.length > 0 && (
          <SummaryNote
            icon="flag"
            tone="warning"
            text={t('outline.flags', { answers: flaggedTexts.join(', ') })}
          />
        )}
        {Boolean(error) && (
          <SummaryNote icon="alert-circle" tone="danger" text={error} />
        )}
      </Column>
    </Row>
  );
};

export default QuestionSummary;
