import { useTranslation } from 'react-i18next';
import { formatAnswerValue, listSelectableValues } from '../../utils/answers';
import { listAnswerValues } from '../../utils/questionVisibility';
import { Column, EqualColumns, FieldMessage, OptionButton } from '../ui';

// Options within both limits share one row.
const MAX_ROW_OPTION_COUNT = 3;
const MAX_ROW_LABEL_LENGTH = 4;
const MIN_ROW_OPTION_WIDTH = 98;

/** The options of a yes/no, choice or multiple choice question. */
const AnswerOptions = ({ question, answer, onChange }) => {
  const { t } = useTranslation('precheckin');
  const isMultiple = question.type === 'multichoice';
  const values = listSelectableValues(question);
  const selectedValues = listAnswerValues(answer);
  const isRow =
    !isMultiple &&
    values.length <= MAX_ROW_OPTION_COUNT &&
    values.every(value => value.length <= MAX_ROW_LABEL_LENGTH);

  const toggleValue = value => {
    const isSelected = selectedValues.includes(value);
    if (isMultiple) {
      onChange(
        values.filter(other =>
          other === value ? !isSelected : selectedValues.includes(other),
        ),
      );
    } else {
      onChange(isSelected && !question.required ? '' : value);
    }
  };

  const groupProps = {
    role: isMultiple ? 'group' : 'radiogroup',
    'aria-label': question.text,
    gap: 'sm',
  };
  const buttons = values.map(value => (
    <OptionButton
      key={value}
      role={isMultiple ? 'checkbox' : 'radio'}
      label={formatAnswerValue(question, value)}
      isSelected={selectedValues.includes(value)}
      isCentered={isRow}
      onPress={() => toggleValue(value)}
    />
  ));

  return isRow ? (
    <EqualColumns {...groupProps} minWidth={MIN_ROW_OPTION_WIDTH}>
      {buttons}
    </EqualColumns>
  ) : (
    <Column {...groupProps}>
      {isMultiple && <FieldMessage hint={t('questions.multipleHint')} />}
      {buttons}
    </Column>
  );
};

export default AnswerOptions;
