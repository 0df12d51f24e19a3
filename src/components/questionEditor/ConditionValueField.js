import { useTranslation } from 'react-i18next';
import {
  hasOptions,
  hasText,
  listOptions,
} from '../../utils/questionnaireDraft/questions';
import AnswerInput from '../questions/AnswerInput';
import { FieldMessage, SelectField } from '../ui';

/** The answer to `source` that a condition compares with. */
const ConditionValueField = ({ source, value, onChange }) => {
  const { t } = useTranslation('forms', { keyPrefix: 'conditions' });

  if (!hasOptions(source)) {
    return (
      <AnswerInput
        question={{ ...source, text: t('valueLabel') }}
        answer={value}
        onChange={onChange}
      />
    );
  }

  const options = listOptions(source).filter(hasText);
  return options.length === 0 ? (
    <FieldMessage hint={t('noOptionsHint')} />
  ) : (
    <SelectField
      isLabelHidden
      label={t('valueLabel')}
      options={options.map(({ id, text }) => ({ value: id, label: text }))}
      value={value}
      onChange={onChange}
    />
  );
};

export default ConditionValueField;
