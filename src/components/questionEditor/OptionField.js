import { useTranslation } from 'react-i18next';
import { useEditorState } from '../../store/questionnaireEditorStore';
import { listDependents } from '../../utils/questionnaireDraft/conditions';
import { IconButton, TextField } from '../ui';

/** The text of one `option`. Its hint names what stays attached to the option when it is renamed. */
const OptionField = ({ question, option, number, onRemove, ...inputProps }) => {
  const { t } = useTranslation('forms');
  const dependentCount = useEditorState(
    state => listDependents(state.draft.questions, question, option.id).length,
  );
  const notes = [
    question.flaggedOptionIds.includes(option.id) && t('options.flagged'),
    dependentCount > 0 && t('options.dependents', { count: dependentCount }),
    option.coding && t('question.code', { code: option.coding.code }),
  ];

  return (
    <TextField
      {...inputProps}
      isLabelHidden
      label={t('options.label', { number })}
      placeholder={t('options.label', { number })}
      hint={notes.filter(Boolean).join(' · ')}
      // A single-line input would drop the line breaks of a pasted list.
      lineCount={1}
      scrollEnabled={false}
      returnKeyType="next"
      submitBehavior="submit"
      autoComplete="off"
      value={option.text}
      trailing={
        <IconButton
          isPlain
          icon="close"
          tone="neutral"
          label={t('options.remove', { number })}
          onPress={onRemove}
        />
      }
    />
  );
};

export default OptionField;
