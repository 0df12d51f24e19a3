import { useFormState } from 'react-hook-form';
import { Screen, StackHeader } from '../layout';
import { Button } from '../ui';
import DiscardChangesGuard from './DiscardChangesGuard';
import FormErrorNotice from './FormErrorNotice';

/** A screen that holds one `form`. Its submit button stays in view, and Back asks before discarding. */
const FormScreen = ({
  title,
  form,
  mutation,
  submitLabel,
  footerNote,
  onSubmit,
  children,
}) => {
  const { isDirty } = useFormState({ control: form.control });
  return (
    <Screen
      width="form"
      header={<StackHeader title={title} />}
      footer={
        <>
          {footerNote}
          <FormErrorNotice form={form} />
          <Button
            label={submitLabel}
            isBusy={mutation.isPending}
            onPress={onSubmit}
          />
        </>
      }
    >
      {children}
      <DiscardChangesGuard isDirty={isDirty} mutation={mutation} />
    </Screen>
  );
};

export default FormScreen;
