import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useIsUploadingCard,
  useSaveProfileMutation,
} from '../../api/services/profile';
import { FormErrorNotice, FormSubmitButton, useRecordSubmit } from '../form';
import InsuranceCardEditor from '../profile/InsuranceCardEditor';
import ProfileFields from '../profile/ProfileFields';
import useProfileForm, { profileAdapter } from '../profile/useProfileForm';
import { SingleTapButton } from '../ui';
import StepScreen from './StepScreen';

/** Fills `form` with the draft's unsaved edits, and stores each new edit in the draft. */
const useDraftEdits = (
  form,
  { draft, editPage },
  { getBaseValue, setBaseValue },
) => {
  const restoreEdits = useEffectEvent(() => {
    for (const [name, { value, baseValue }] of Object.entries(
      draft.profileEdits,
    )) {
      form.setValue(name, value, { shouldDirty: true });
      setBaseValue(name, baseValue);
    }
  });

  const saveEdit = useEffectEvent((name, value) =>
    editPage(
      ({ profileEdits }) => ({
        profileEdits: {
          ...profileEdits,
          [name]: { value, baseValue: getBaseValue(name) },
        },
      }),
      name,
    ),
  );

  useEffect(() => {
    restoreEdits();
    return form.watch((values, { name, type }) => {
      if (type === 'change') {
        saveEdit(name, values[name]);
      }
    }).unsubscribe;
  }, [form]);
};

const ProfileStep = ({ wizard }) => {
  const { t } = useTranslation('precheckin');
  const form = useProfileForm(wizard.profile);
  const saveMutation = useSaveProfileMutation();
  // The submission copies the profile, so it would miss a photo that is still uploading.
  const isUploadingCard = useIsUploadingCard();
  const completePage = () => wizard.completePage({ profileEdits: {} });
  const recordSubmit = useRecordSubmit(form, saveMutation, {
    record: wizard.profile,
    adapter: profileAdapter,
    onSuccess: completePage,
  });
  const { isDirty } = form.formState;
  const continueLabel = t(
    isDirty ? 'profile.saveAndContinue' : 'common:actions.continue',
  );
  useDraftEdits(form, wizard, recordSubmit);

  return (
    <StepScreen
      wizard={wizard}
      subtitle={t('profile.subtitle')}
      isSaving={saveMutation.isPending}
      footer={
        <>
          <FormErrorNotice form={form} />
          <FormSubmitButton
            form={form}
            as={SingleTapButton}
            label={isUploadingCard ? t('profile.uploadingCard') : continueLabel}
            isBusy={saveMutation.isPending || isUploadingCard}
            onPress={isDirty ? recordSubmit.submitForm : completePage}
          />
        </>
      }
    >
      <ProfileFields form={form} />
      <InsuranceCardEditor profile={wizard.profile} />
    </StepScreen>
  );
};

export default ProfileStep;
