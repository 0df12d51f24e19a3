import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useDraftQuestions,
  useEditorActions,
} from '../../store/questionnaireEditorStore';
import { countQuestions } from '../../utils/forms';
import { parseNumberInput } from '../../utils/numberInput';
import { findIndexAboveNumber } from '../../utils/questionnaireDraft/changes';
import { formatExcerpt } from '../../utils/questionnaireDraft/questions';
import {
  BottomSheet,
  Button,
  EqualColumns,
  FieldMessage,
  TextField,
  ThemedText,
} from '../ui';

/** Moves `question` any distance. `onHidden` gets its index once the sheet has closed. */
const MoveQuestionSheet = ({ isOpen, question, onClose, onHidden }) => {
  const { t } = useTranslation('forms', { keyPrefix: 'move' });
  const questions = useDraftQuestions();
  const { tryMoveQuestion } = useEditorActions();
  const [numberText, setNumberText] = useState('');
  const [error, setError] = useState(null);

  const moveToIndex = index => {
    const orderError = tryMoveQuestion(question, index);
    setError(orderError);
    if (!orderError) {
      onClose();
    }
  };

  const moveAboveNumber = () => {
    const number = parseNumberInput(numberText);
    const index = findIndexAboveNumber(questions, question, number);
    if (index === null) {
      setError(t('numberError', { limit: countQuestions(questions) }));
    } else {
      moveToIndex(index);
    }
  };

  const handleHidden = () => {
    setNumberText('');
    setError(null);
    onHidden(questions.indexOf(question));
  };

  return (
    <BottomSheet
      isOpen={isOpen}
      title={t('title')}
      footer={<Button label={t('confirm')} onPress={moveAboveNumber} />}
      onClose={onClose}
      onHidden={handleHidden}
    >
      <ThemedText color="textSubtle">{formatExcerpt(question)}</ThemedText>
      <EqualColumns>
        <Button
          variant="outline"
          size="compact"
          icon="arrow-collapse-up"
          label={t('toTop')}
          onPress={() => moveToIndex(0)}
        />
        <Button
          variant="outline"
          size="compact"
          icon="arrow-collapse-down"
          label={t('toEnd')}
          onPress={() => moveToIndex(questions.length - 1)}
        />
      </EqualColumns>
      <TextField
        label={t('numberLabel')}
        inputMode="numeric"
        returnKeyType="done"
        autoComplete="off"
        value={numberText}
        onChangeText={setNumberText}
        onSubmitEditing={moveAboveNumber}
      />
      <FieldMessage error={error} />
    </BottomSheet>
  );
};

export default MoveQuestionSheet;
