import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../form';
import ScheduleChooser from '../scheduling/ScheduleChooser';
import SlotPicker from '../scheduling/SlotPicker';
import useScheduleField from '../scheduling/useScheduleField';
import { SegmentedControl } from '../ui';
import ChosenTimeNote from './ChosenTimeNote';
import CustomTimeFields from './CustomTimeFields';

const TIME_MODES = ['free', 'custom'];

/**
 * A FormScreen on which staff choose a location, a provider, and a free slot or any other time.
 * `form` and `timeFields` come from useVisitTimeForm. `children` are fields above the time.
 */
const VisitTimeForm = ({
  organisation,
  form,
  timeFields,
  summary,
  slotPickerProps,
  children,
  ...screenProps
}) => {
  const { t } = useTranslation('frontDesk', { keyPrefix: 'time' });
  const { control } = form;
  const timeMode = useWatch({ control, name: 'timeMode' });
  const schedule = useScheduleField(form, () => form.resetField('scheduledAt'));
  const { field: slot, fieldState } = useController({
    control,
    name: 'scheduledAt',
    rules: {
      validate: (value, values) =>
        Boolean(value) || values.timeMode === 'custom' || t('missing'),
    },
  });

  const changeTimeMode = mode => {
    form.setValue('timeMode', mode);
    form.clearErrors('scheduledAt');
  };

  return (
    <FormScreen
      {...screenProps}
      form={form}
      footerNote={
        <ChosenTimeNote
          scheduledAt={timeFields.scheduledAt}
          error={fieldState.error?.message}
        />
      }
    >
      {summary}
      <ScheduleChooser organisation={organisation} {...schedule} />
      {children}
      <SegmentedControl
        segments={TIME_MODES.map(value => ({ value, label: t(value) }))}
        value={timeMode}
        onChange={changeTimeMode}
      />
      {timeMode === 'free' ? (
        <SlotPicker
          {...schedule.value}
          {...slotPickerProps}
          value={slot.value ? [slot.value] : []}
          onChange={([chosenSlot]) => {
            form.clearErrors('root');
            slot.onChange(chosenSlot);
          }}
        />
      ) : (
        <CustomTimeFields form={form} />
      )}
    </FormScreen>
  );
};

export default VisitTimeForm;
