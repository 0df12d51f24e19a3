import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { hasText, listOptions } from '../../utils/questionnaireDraft/questions';
import { ListCard, MultiSelectField, SwitchRow } from '../ui';

const AnswerSettings = ({ question, onChange }) => {
  const { t } = useTranslation('forms', { keyPrefix: 'question' });
  const options = listOptions(question).filter(hasText);
  const switchNames = [
    'required',
    ...(question.type === 'number' ? ['isInteger'] : []),
    'carryOver',
  ];

  return (
    <ListCard>
      {switchNames.map(name => (
        <SwitchRow
          key={name}
          title={t(name)}
          subtitle={t(`${name}Hint`)}
          value={question[name]}
          onChange={value => onChange({ [name]: value })}
        />
      ))}
      {options.length > 0 && (
        <View style={styles.flags}>
          <MultiSelectField
            label={t('flagsLabel')}
            hint={t('flagsHint')}
            emptyText={t('noFlags')}
            options={options.map(({ id, text }) => ({
              value: id,
              label: text,
            }))}
            values={question.flaggedOptionIds}
            onChange={flaggedOptionIds => onChange({ flaggedOptionIds })}
          />
        </View>
      )}
    </ListCard>
  );
};

const styles = StyleSheet.create({ flags: { paddingVertical: spacing.md } });

export default AnswerSettings;
