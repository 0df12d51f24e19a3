import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditorActions } from '../../store/questionnaireEditorStore';
import { enqueueToast } from '../../store/toastStore';
import {
  MAX_OPTION_COUNT,
  setOptionText,
} from '../../utils/questionnaireDraft/options';
import { createOption } from '../../utils/questionnaireDraft/questions';
import { FormSection } from '../form';
import { Button, FieldMessage } from '../ui';
import OptionField from './OptionField';

const OptionsSection = ({ question, error, onChange }) => {
  const { t } = useTranslation('forms', { keyPrefix: 'options' });
  const { requestChange } = useEditorActions();
  const [addedOptionId, setAddedOptionId] = useState(null);
  const { options } = question;

  const saveOptions = newOptions => {
    if (newOptions.length > MAX_OPTION_COUNT) {
      enqueueToast({
        icon: 'alert-circle-outline',
        message: t('limit', {
          total: newOptions.length,
          limit: MAX_OPTION_COUNT,
        }),
      });
    } else {
      onChange({ options: newOptions });
    }
  };

  const insertOption = index => {
    const option = createOption();
    setAddedOptionId(option.id);
    saveOptions([...options.slice(0, index), option, ...options.slice(index)]);
  };

  const removeOption = option =>
    requestChange('removeOption', question, {
      ...question,
      options: options.filter(other => other !== option),
    });

  return (
    <FormSection title={t('title')} hint={t('hint')}>
      <FieldMessage error={error} />
      {options.map((option, index) => (
        <OptionField
          key={option.id}
          question={question}
          option={option}
          number={index + 1}
          autoFocus={option.id === addedOptionId}
          onChangeText={text =>
            saveOptions(setOptionText(options, option.id, text))
          }
          onSubmitEditing={() => insertOption(index + 1)}
          onRemove={() => removeOption(option)}
        />
      ))}
      <Button
        variant="tonal"
        size="compact"
        icon="plus"
        label={t('add')}
        onPress={() => insertOption(options.length)}
      />
    </FormSection>
  );
};

export default OptionsSection;
