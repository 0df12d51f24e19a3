import { useTranslation } from 'react-i18next';
import useSheetSelection from '../../hooks/useSheetSelection';
import {
  useEditorActions,
  useEditorState,
} from '../../store/questionnaireEditorStore';
import { isSection } from '../../utils/answers';
import {
  changeQuestionType,
  hasCustomOptions,
} from '../../utils/questionnaireDraft/questions';
import { Card, Notice, PickerField, TextField } from '../ui';
import AnswerSettings from './AnswerSettings';
import ConditionsSection from './ConditionsSection';
import DependentsNotice from './DependentsNotice';
import OptionsSection from './OptionsSection';
import QuestionActions from './QuestionActions';
import QuestionTypeSheet from './QuestionTypeSheet';

const QuestionFields = ({ question }) => {
  const { t } = useTranslation('forms');
  const errors = useEditorState(state => state.questionErrors[question.id]);
  const { updateQuestion, requestChange } = useEditorActions();
  const typeSheet = useSheetSelection(type => {
    if (type !== question.type) {
      requestChange('changeType', question, changeQuestionType(question, type));
    }
  });
  const sectionProps = {
    question,
    onChange: changes => updateQuestion(question.id, changes),
  };
  const codes = question.codes.map(({ code }) => code).join(', ');

  return (
    <>
      {question.importWarnings.length > 0 && (
        <Notice
          tone="warning"
          title={t('question.importWarningTitle')}
          message={question.importWarnings.join(' ')}
        />
      )}
      <Card>
        <TextField
          label={t('question.textLabel', { context: question.type })}
          placeholder={t(`types.${question.type}.example`)}
          hint={codes && t('question.code', { code: codes })}
          lineCount={2}
          scrollEnabled={false}
          autoFocus={question.isPristine}
          autoComplete="off"
          value={question.text}
          error={errors?.text}
          onChangeText={text => updateQuestion(question.id, { text })}
        />
        <PickerField
          label={t('question.typeLabel')}
          valueText={t(`types.${question.type}.label`)}
          onPress={typeSheet.open}
        />
      </Card>
      <DependentsNotice question={question} />
      {hasCustomOptions(question) && (
        <OptionsSection {...sectionProps} error={errors?.options} />
      )}
      {!isSection(question) && <AnswerSettings {...sectionProps} />}
      <ConditionsSection {...sectionProps} error={errors?.conditions} />
      <QuestionActions question={question} />
      <QuestionTypeSheet
        title={t('question.typeLabel')}
        currentType={question.type}
        sheet={typeSheet}
      />
    </>
  );
};

export default QuestionFields;
