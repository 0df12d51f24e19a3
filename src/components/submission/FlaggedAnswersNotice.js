import { useTranslation } from 'react-i18next';
import { listFlaggedAnswers } from '../../utils/answers';
import { Column, Notice, ThemedText } from '../ui';

/** Repeats the flagged answers above the `questionnaires`, where a long form cannot hide them. */
const FlaggedAnswersNotice = ({ questionnaires }) => {
  const { t } = useTranslation('precheckin');
  const flaggedAnswers = questionnaires.flatMap(listFlaggedAnswers);
  if (flaggedAnswers.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="danger"
      icon="flag"
      title={t('submission.flaggedCount', { count: flaggedAnswers.length })}
    >
      {flaggedAnswers.map(({ questionText, answerText }, index) => (
        <Column key={index} accessible>
          <ThemedText variant="small">{questionText}</ThemedText>
          <ThemedText weight="semibold" tone="danger">
            {answerText}
          </ThemedText>
        </Column>
      ))}
    </Notice>
  );
};

export default FlaggedAnswersNotice;
