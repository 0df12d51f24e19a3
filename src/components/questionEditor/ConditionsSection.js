import { useTranslation } from 'react-i18next';
import { useDraftQuestions } from '../../store/questionnaireEditorStore';
import {
  createCondition,
  listPossibleSources,
} from '../../utils/questionnaireDraft/conditions';
import { FormSection } from '../form';
import { Button, FieldMessage, SelectField } from '../ui';
import ConditionFields from './ConditionFields';

const CONDITION_MODES = ['all', 'any'];

const ConditionsSection = ({ question, error, onChange }) => {
  const { t } = useTranslation('forms', { keyPrefix: 'conditions' });
  const sources = listPossibleSources(useDraftQuestions(), question);
  const { conditions, conditionMode } = question;

  if (sources.length === 0) {
    return <FormSection title={t('title')} hint={t('noSourcesHint')} />;
  }

  const replaceCondition = (condition, replacements) =>
    onChange({
      conditions: conditions.flatMap(other =>
        other === condition ? replacements : other,
      ),
    });

  return (
    <FormSection
      title={t('title')}
      hint={
        conditions.length === 0
          ? t('alwaysHint')
          : t('hint', { context: question.type })
      }
    >
      {conditions.length > 1 && (
        <SelectField
          label={t('modeLabel')}
          options={CONDITION_MODES.map(value => ({
            value,
            label: t(`modes.${value}`),
          }))}
          value={conditionMode}
          onChange={value => onChange({ conditionMode: value })}
        />
      )}
      {conditions.map((condition, index) => (
        <ConditionFields
          key={condition.id}
          title={t(`prefixes.${index === 0 ? 'first' : conditionMode}`)}
          number={index + 1}
          condition={condition}
          sources={sources}
          onChange={changes =>
            replaceCondition(condition, [{ ...condition, ...changes }])
          }
          onRemove={() => replaceCondition(condition, [])}
        />
      ))}
      <FieldMessage error={error} />
      <Button
        variant="tonal"
        size="compact"
        icon="plus"
        label={t('add')}
        onPress={() =>
          onChange({
            conditions: [...conditions, createCondition(sources.at(-1))],
          })
        }
      />
    </FormSection>
  );
};

export default ConditionsSection;
