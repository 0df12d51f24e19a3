import { useTranslation } from 'react-i18next';
import { DateField, TextField } from '../ui';
import AnswerOptions from './AnswerOptions';
import AnswerOptionsField from './AnswerOptionsField';

/** A longer list, such as one of states or languages, opens in a sheet. */
const MAX_INLINE_OPTION_COUNT = 12;

const AnswerInput = ({ question, answer = '', onChange }) => {
  const { t } = useTranslation('precheckin');
  const fieldProps = {
    label: question.text,
    isLabelHidden: true,
    value: answer,
  };

  switch (question.type) {
    case 'text':
      return (
        <TextField
          {...fieldProps}
          lineCount={2}
          // The field grows instead, so that iOS scrolls the page to keep it above the keyboard.
          scrollEnabled={false}
          autoComplete="off"
          placeholder={t('questions.textPlaceholder')}
          onChangeText={onChange}
        />
      );
    case 'number':
      return (
        <TextField
          {...fieldProps}
          inputMode={question.isInteger ? 'numeric' : 'decimal'}
          returnKeyType="done"
          autoComplete="off"
          placeholder={t('questions.numberPlaceholder')}
          onChangeText={onChange}
        />
      );
    case 'date':
      return <DateField {...fieldProps} onChange={onChange} />;
    default: {
      const Options =
        question.options?.length > MAX_INLINE_OPTION_COUNT
          ? AnswerOptionsField
          : AnswerOptions;
      return (
        <Options question={question} answer={answer} onChange={onChange} />
      );
    }
  }
};

export default AnswerInput;
