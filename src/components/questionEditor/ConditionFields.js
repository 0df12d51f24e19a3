import { useTranslation } from 'react-i18next';
import { createThemedStyles, radii, spacing } from '../../theme';
import {
  changeOperator,
  createCondition,
  findSource,
  formatOperator,
  listOperators,
  requiresValue,
} from '../../utils/questionnaireDraft/conditions';
import { formatExcerpt } from '../../utils/questionnaireDraft/questions';
import { Column, IconButton, Row, SelectField, ThemedText } from '../ui';
import ConditionValueField from './ConditionValueField';

/** One `condition`, as fields that read like a sentence. `sources` are the questions above. */
const ConditionFields = ({
  title,
  number,
  condition,
  sources,
  onChange,
  onRemove,
}) => {
  const { t } = useTranslation('forms', { keyPrefix: 'conditions' });
  const styles = useStyles();
  const source = findSource(sources, condition);

  const changeSource = questionId => {
    if (questionId !== source.id) {
      const newSource = findSource(sources, { questionId });
      onChange({ ...createCondition(newSource), id: condition.id });
    }
  };

  return (
    <Column
      role="group"
      aria-label={t('groupLabel', { number })}
      gap="sm"
      style={styles.group}
    >
      <Row justify="space-between" style={styles.titleRow}>
        <ThemedText weight="semibold">{title}</ThemedText>
        <IconButton
          isPlain
          icon="close"
          tone="neutral"
          label={t('remove', { number })}
          onPress={onRemove}
        />
      </Row>
      <SelectField
        isLabelHidden
        label={t('sourceLabel')}
        options={sources.map((question, index) => ({
          value: question.id,
          label: t('sourceOption', {
            number: index + 1,
            text: formatExcerpt(question),
          }),
        }))}
        value={source.id}
        onChange={changeSource}
      />
      <SelectField
        isLabelHidden
        label={t('operatorLabel')}
        options={listOperators(source).map(operator => ({
          value: operator,
          label: formatOperator(operator, source),
        }))}
        value={condition.operator}
        onChange={operator => onChange(changeOperator(condition, operator))}
      />
      {requiresValue(condition) && (
        <ConditionValueField
          source={source}
          value={condition.value}
          onChange={value => onChange({ value })}
        />
      )}
    </Column>
  );
};

const useStyles = createThemedStyles(colors => ({
  group: {
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.fieldBackground,
  },
  titleRow: { marginRight: -spacing.md, marginBottom: -spacing.sm },
}));

export default ConditionFields;
