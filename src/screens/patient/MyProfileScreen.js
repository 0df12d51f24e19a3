import { useTranslation } from 'react-i18next';
import {
  useProfileQuery,
  useSaveProfileMutation,
} from '../../api/services/profile';
import AccountButton from '../../components/account/AccountButton';
import { QueryContent } from '../../components/feedback';
import { DiscardChangesSheet, useRecordSubmit } from '../../components/form';
import { Screen, TabHeader } from '../../components/layout';
import InsuranceCardEditor from '../../components/profile/InsuranceCardEditor';
import ProfileFields from '../../components/profile/ProfileFields';
import ProfileSaveBar from '../../components/profile/ProfileSaveBar';
import ProfileSummaryCard from '../../components/profile/ProfileSummaryCard';
import useProfileForm, {
  profileAdapter,
  resetProfileForm,
} from '../../components/profile/useProfileForm';
import { FieldMessage } from '../../components/ui';
import useDisclosure from '../../hooks/useDisclosure';
import useSuccessToast from '../../hooks/useSuccessToast';

const MyProfileScreen = () => {
  const { t } = useTranslation('profile');
  const showSuccessToast = useSuccessToast();
  const query = useProfileQuery();
  const form = useProfileForm(query.data);
  const saveMutation = useSaveProfileMutation();
  const discardSheet = useDisclosure();

  const { submitForm } = useRecordSubmit(form, saveMutation, {
    record: query.data,
    adapter: profileAdapter,
    onSuccess: savedProfile => {
      resetProfileForm(form, savedProfile);
      showSuccessToast(t('saved'));
    },
  });

  const discardChanges = () => {
    resetProfileForm(form, query.data);
    saveMutation.withdrawRetry();
    discardSheet.close();
  };

  return (
    <Screen
      width="form"
      isSaving={saveMutation.isPending}
      header={<TabHeader title={t('title')} action={<AccountButton />} />}
      footer={
        form.formState.isDirty && (
          <ProfileSaveBar
            form={form}
            isSaving={saveMutation.isPending}
            onSave={submitForm}
            onDiscard={discardSheet.open}
          />
        )
      }
      offlineNotice={{ updatedAt: query.dataUpdatedAt }}
      onRefresh={query.refetch}
    >
      <QueryContent query={query}>
        {profile => (
          <>
            <ProfileSummaryCard profile={profile} />
            <ProfileFields
              form={form}
              nameFooter={<FieldMessage hint={t('birthDateHint')} />}
            />
            <InsuranceCardEditor profile={profile} />
          </>
        )}
      </QueryContent>
      <DiscardChangesSheet
        isOpen={discardSheet.isOpen}
        onConfirm={discardChanges}
        onClose={discardSheet.close}
      />
    </Screen>
  );
};

export default MyProfileScreen;
