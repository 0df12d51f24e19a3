import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePlatform } from '../../platform/PlatformContext';
import {
  useDraftQuestions,
  useEditorActions,
} from '../../store/questionnaireEditorStore';
import { spacing } from '../../theme';
import { Column, EqualColumns, FieldMessage, ShortcutTile } from '../ui';

const MIN_TILE_WIDTH = 60;

const OutlineRowActions = ({ question, onChoosePosition }) => {
  const { t } = useTranslation('forms');
  const { haptics } = usePlatform();
  const questions = useDraftQuestions();
  const { tryMoveQuestion, requestChange } = useEditorActions();
  const [orderError, setOrderError] = useState(null);
  const index = questions.indexOf(question);

  const moveToIndex = targetIndex => {
    const error = tryMoveQuestion(question, targetIndex);
    haptics.trigger(error ? 'error' : 'selection');
    setOrderError(error);
  };

  return (
    <Column gap="sm" style={styles.container}>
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
      <FieldMessage error={orderError} />
    </Column>
  );
};

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});

export default OutlineRowActions;
