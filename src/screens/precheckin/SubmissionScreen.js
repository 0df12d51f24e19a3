import { useTranslation } from 'react-i18next';
import { useShareExportMutation } from '../../api/services/exports';
import { useSubmissionQuery } from '../../api/services/precheckin';
import { QueryContent } from '../../components/feedback';
import { Screen, StackHeader } from '../../components/layout';
import ProfileSections from '../../components/submission/ProfileSections';
import SubmissionSections from '../../components/submission/SubmissionSections';
import SubmissionStatusNotice from '../../components/submission/SubmissionStatusNotice';
import { Button, RejectionNotice, StateMessage } from '../../components/ui';
import { useSessionUser } from '../../store/sessionStore';

/** The route's params are the options of useSubmissionQuery. */
const SubmissionScreen = ({ route, navigation }) => {
  const { t } = useTranslation('precheckin');
  const isStaff = useSessionUser()?.role === 'staff';
  const query = useSubmissionQuery(route.params);
  const shareMutation = useShareExportMutation(query.data?.appointmentId);
  // The PDF holds the visit's current submission, which a void one is not.
  const hasPdf = query.data?.voidedAt === null;

  return (
    <Screen
      header={
        <StackHeader
          title={t(isStaff ? 'submission.staffTitle' : 'submission.title')}
        />
      }
      footer={
        hasPdf && (
          <>
            <RejectionNotice error={shareMutation.error} />
            <Button
              icon="export-variant"
              label={t('submission.sharePdf')}
              isBusy={shareMutation.isPending}
              onPress={() => shareMutation.mutate('pdf')}
            />
          </>
        )
      }
    >
      {query.error?.status === 404 ? (
        <StateMessage
          icon="file-document-remove-outline"
          title={t('submission.emptyTitle')}
          message={t('submission.emptyMessage')}
          action={{
            label: t('submission.goBack'),
            onPress: navigation.goBack,
          }}
        />
      ) : (
        <QueryContent query={query}>
          {submission => (
            <>
              <SubmissionStatusNotice submission={submission} />
              <ProfileSections profile={submission.profile} />
              <SubmissionSections submission={submission} />
            </>
          )}
        </QueryContent>
      )}
    </Screen>
  );
};

export default SubmissionScreen;
