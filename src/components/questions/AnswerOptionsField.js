import { useTranslation } from 'react-i18next';
import useDisclosure from '../../hooks/useDisclosure';
import { listAnswerValues } from '../../utils/questionVisibility';
import { BottomSheet, Button, PickerField } from '../ui';
import AnswerOptions from './AnswerOptions';

/** A field that opens the AnswerOptions of `question` in a sheet. */
const AnswerOptionsField = ({ question, answer, onChange }) => {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const isMultiple = question.type === 'multichoice';

  const handleChange = newAnswer => {
    onChange(newAnswer);
    if (!isMultiple) {
      sheet.close();
    }
  };

  return (
    <>
      <PickerField
        isLabelHidden
        label={question.text}
        valueText={listAnswerValues(answer).join(', ')}
        onPress={sheet.open}
      />
      <BottomSheet
        isOpen={sheet.isOpen}
        title={t('field.choose')}
        onClose={sheet.close}
        footer={
          isMultiple && (
            <Button label={t('actions.done')} onPress={sheet.close} />
          )
        }
      >
        <AnswerOptions
          question={question}
          answer={answer}
          onChange={handleChange}
        />
      </BottomSheet>
    </>
  );
};

export default AnswerOptionsField;
