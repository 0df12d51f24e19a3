import { useTranslation } from 'react-i18next';
import { useIssueAccessCodeMutation } from '../../api/services/patients';
import {
  BottomSheet,
  Button,
  Notice,
  RejectionNotice,
  SingleTapButton,
  ThemedText,
} from '../ui';
import IssuedAccessCode from './IssuedAccessCode';

/** Explains access codes, issues one for `patient`, and shows it until the sheet is hidden. */
const AccessCodeSheet = ({ patient, isOpen, onClose }) => {
  const { t } = useTranslation('patients');
  const mutation = useIssueAccessCodeMutation(patient.id);
  const purpose = patient.hasAccount ? 'resetPassword' : 'createAccount';

  return (
    <BottomSheet
      isOpen={isOpen}
      title={t('accessCode.title', { name: patient.firstName })}
      onClose={onClose}
      onHidden={mutation.reset}
      footer={
        mutation.isSuccess ? (
          <SingleTapButton label={t('common:actions.done')} onPress={onClose} />
        ) : (
          <Button
            label={t('accessCode.issue')}
            icon="key-outline"
            isBusy={mutation.isPending}
            onPress={mutation.mutate}
          />
        )
      }
    >
      {mutation.isSuccess ? (
        <IssuedAccessCode patient={patient} accessCode={mutation.data} />
      ) : (
        <>
          <ThemedText color="textSubtle">
            {t(`accessCode.purpose.${purpose}`, { name: patient.firstName })}
          </ThemedText>
          <Notice
            tone="warning"
            icon="shield-account-outline"
            title={t('accessCode.identityTitle')}
            message={t('accessCode.identityMessage')}
          />
          <RejectionNotice error={mutation.error} />
        </>
      )}
    </BottomSheet>
  );
};

export default AccessCodeSheet;
