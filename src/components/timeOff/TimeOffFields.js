import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FormDateField,
  FormSwitchRow,
  FormTextField,
  useRequiredField,
} from '../form';
import { Card, EqualColumns, TimeField } from '../ui';

const MAX_NOTE_LENGTH = 200;

const TimeOffFields = ({ form }) => {
  const { t } = useTranslation('clinic');
  const isAllDay = useWatch({ control: form.control, name: 'isAllDay' });
  const requiredMessage = t('common:field.required');
  const startTimeField = useRequiredField(form, 'startTime', requiredMessage);
  const endTimeField = useRequiredField(form, 'endTime', requiredMessage);

  return (
    <Card>
      <FormDateField
        form={form}
        name="startDate"
        nextField="endDate"
        isRequired
        label={t('timeOff.startDate')}
      />
      <FormDateField
        form={form}
        name="endDate"
        nextField="note"
        isRequired
        label={t('timeOff.endDate')}
      />
      <FormSwitchRow form={form} name="isAllDay" title={t('timeOff.allDay')} />
      {!isAllDay && (
        <EqualColumns minWidth={140}>
          <TimeField {...startTimeField} label={t('timeOff.startTime')} />
          <TimeField {...endTimeField} label={t('timeOff.endTime')} />
        </EqualColumns>
      )}
      <FormTextField
        form={form}
        name="note"
        label={t('timeOff.note')}
        note={t('timeOff.noteVisibility')}
        characterLimit={MAX_NOTE_LENGTH}
        autoComplete="off"
        returnKeyType="done"
      />
    </Card>
  );
};

export default TimeOffFields;
