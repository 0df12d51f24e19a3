import { useTranslation } from 'react-i18next';
import {
  useEditorActions,
  useEditorState,
} from '../../store/questionnaireEditorStore';
import { ConfirmSheet, Notice, ThemedText } from '../ui';

/** Lists what a change would do to conditions, flags and FHIR codes, and asks before applying it. */
const ConfirmChangeSheet = () => {
  const { t } = useTranslation('forms');
  const change = useEditorState(state => state.pendingChange);
  const isOpen = useEditorState(state => state.isConfirmingChange);
  const { confirmChange, cancelChange } = useEditorActions();

  return (
    change && (
      <ConfirmSheet
        isDestructive
        isOpen={isOpen}
        title={t(`${change.kind}.title`)}
        confirmLabel={t(`${change.kind}.confirm`)}
        onConfirm={confirmChange}
        onClose={cancelChange}
      >
        <ThemedText color="textSubtle" numberOfLines={4}>
          {change.questionText.trim() || t('outline.untitled')}
        </ThemedText>
        {change.sideEffects.map((message, index) => (
          <Notice key={index} tone="warning" message={message} />
        ))}
      </ConfirmSheet>
    )
  );
};

export default ConfirmChangeSheet;
