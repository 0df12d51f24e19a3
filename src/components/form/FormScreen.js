import { useFormState } from 'react-hook-form';
import { Screen, StackHeader } from '../layout';
import DiscardChangesGuard from './DiscardChangesGuard';
import FormErrorNotice from './FormErrorNotice';
import FormSubmitButton from './FormSubmitButton';

/**
 * A screen that holds one `form`. Its submit button stays in view, and Back asks before discarding.
 * `isChecking` is from useConflictCheck.
 */
const FormScreen = ({
  title,
  subtitle,
  form,
  mutation,
  submitLabel,
  footerNote,
  isDiscardAllowed = false,
  isChecking = false,
  onSubmit,
  children,
}) => {
  const { isDirty } = useFormState({ control: form.control });
  const isSaving = isChecking || mutation.isPending;
  return (
    <>
      <Screen
        width="form"
        isSaving={isSaving}
        header={<StackHeader title={title} subtitle={subtitle} />}
        footer={
          <>
            {footerNote}
            <FormErrorNotice form={form} />
            <FormSubmitButton
              form={form}
              label={submitLabel}
              isBusy={isSaving}
              onPress={onSubmit}
            />
          </>
        }
      >
        {children}
      </Screen>
      {/* Outside Screen, so that its sheet takes input during a check. */}
      <DiscardChangesGuard
        isDirty={isDirty && !isDiscardAllowed}
        mutation={mutation}
      />
    </>
  );
};

export default FormScreen;
