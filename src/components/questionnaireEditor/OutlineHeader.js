import { useTranslation } from 'react-i18next';
import {
  useEditorActions,
  useEditorState,
} from '../../store/questionnaireEditorStore';
import NextVersionHint from '../formEditor/NextVersionHint';
import { Card, Column, FieldMessage, SectionTitle, TextField } from '../ui';
import AudienceFields from './AudienceFields';

const OutlineHeader = ({ publishedForm, questionCount }) => {
  const { t } = useTranslation('forms');
  const title = useEditorState(state => state.draft.title);
  const errors = useEditorState(state => state.formErrors);
  const { updateSettings } = useEditorActions();

  return (
    <Column gap="md">
      <NextVersionHint publishedForm={publishedForm} />
      <Card>
        <TextField
          label={t('titleLabel')}
          placeholder={t('questionnaire.titlePlaceholder')}
          autoComplete="off"
          returnKeyType="done"
          value={title}
          error={errors.title}
          onChangeText={text => updateSettings({ title: text })}
        />
        <AudienceFields />
      </Card>
      {questionCount > 0 && (
        <SectionTitle title={t('questionCount', { count: questionCount })} />
      )}
      <FieldMessage error={errors.questions} />
    </Column>
  );
};

export default OutlineHeader;
