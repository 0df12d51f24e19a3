import { useFormState } from 'react-hook-form';
import { Screen, StackHeader } from '../layout';
import { Button } from '../ui';
import DiscardChangesGuard from './DiscardChangesGuard';
import FormErrorNotice from './FormErrorNotice';

/** A screen that holds one `form`. Its submit button stays in view, and Back asks before discarding. */
const FormScreen = ({
  title,
  subtitle,
  form,
  mutation,
  submitLabel,
  footerNote,
  isDiscardAllowed = false,
  onSubmit,
  children,
}) => {
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  return (
    <Screen
      width="form"
      header={<StackHeader title={title} subtitle={subtitle} />}
      footer={
        <>
          {footerNote}
          <FormErrorNotice form={form} />
          <Button
            label={submitLabel}
            isBusy={isSubmitting || mutation.isPending}
            onPress={onSubmit}
          />
        </>
      }
    >
      {children}
      <DiscardChangesGuard
        isDirty={isDirty && !isDiscardAllowed}
        mutation={mutation}
      />
    </Screen>
  );
};

export default FormScreen;
