import { useTranslation } from 'react-i18next';
import { usePrecheckinFormsQuery } from '../../api/services/precheckin';
import { useProfileQuery } from '../../api/services/profile';
import { useDraft } from '../../store/precheckinDraftStore';
import { QueryContent } from '../feedback';
import { Screen, StackHeader } from '../layout';
import { SkeletonCards } from '../ui';
import Wizard from './Wizard';

/** Shows the wizard of a ready `appointment` once its forms, profile and draft have loaded. */
const WizardLoader = ({ appointment, submitMutation }) => {
  const { t } = useTranslation('precheckin');
  const formsQuery = usePrecheckinFormsQuery(appointment.id);
  const profileQuery = useProfileQuery();
  const draft = useDraft(appointment.id);
  const pendingQuery = [formsQuery, profileQuery].find(query => !query.data);

  if (pendingQuery || !draft) {
    return (
      <Screen width="form" header={<StackHeader title={t('title')} />}>
        {pendingQuery ? (
          <QueryContent query={pendingQuery} />
        ) : (
          <SkeletonCards />
        )}
      </Screen>
    );
  }
  return (
    <Wizard
      appointment={appointment}
      profile={profileQuery.data}
      draft={draft}
      formsQuery={formsQuery}
      submitMutation={submitMutation}
    />
  );
};

export default WizardLoader;
