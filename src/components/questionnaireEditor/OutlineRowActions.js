import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../platform/PlatformContext';
import {
  useDraftQuestions,
  useEditorActions,
} from '../../store/questionnaireEditorStore';
import { enqueueToast } from '../../store/toastStore';
import { EqualColumns, ShortcutTile } from '../ui';

const MIN_TILE_WIDTH = 60;
const ORDER_ERROR_DURATION_MS = 8000;

const OutlineRowActions = ({ question, onChoosePosition }) => {
  const { t } = useTranslation('forms');
  const { haptics } = usePlatform();
  const questions = useDraftQuestions();
  const { tryMoveQuestion, requestChange } = useEditorActions();
  const index = questions.indexOf(question);

  const moveToIndex = targetIndex => {
    const orderError = tryMoveQuestion(question, targetIndex);
    haptics.trigger(orderError ? 'error' : 'selection');
    if (orderError) {
      enqueueToast({
        message: orderError,
        icon: 'source-branch',
        durationMs: ORDER_ERROR_DURATION_MS,
      });
    }
  };

  return (
    <EqualColumns minWidth={MIN_TILE_WIDTH} gap="field">
      <ShortcutTile
        icon="arrow-up"
        label={t('move.up')}
        isDisabled={index === 0}
        onPress={() => moveToIndex(index - 1)}
      />
      <ShortcutTile
        icon="arrow-down"
        label={t('move.down')}
        isDisabled={index === questions.length - 1}
        onPress={() => moveToIndex(index + 1)}
      />
      <ShortcutTile
        icon="swap-vertical"
        label={t('move.action')}
        isDisabled={questions.length === 1}
        onPress={onChoosePosition}
      />
      <ShortcutTile
        icon="trash-can-outline"
        tone="danger"
        label={t('question.delete')}
        onPress={() => requestChange('deleteQuestion', question, null)}
      />
    </EqualColumns>
  );
};

export default OutlineRowActions;
