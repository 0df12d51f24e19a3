import { useTranslation } from 'react-i18next';
import { useClinicQuery } from '../../api/services/clinic';
import { useOrganisationQuery } from '../../api/services/organisation';
import ClinicLinks from '../../components/clinic/ClinicLinks';
import InviteCodeCard from '../../components/clinic/InviteCodeCard';
import SetupChecklist from '../../components/clinic/SetupChecklist';
import { QueryContent } from '../../components/feedback';
import { Screen, TabHeader, TwoColumns } from '../../components/layout';
import { SkeletonCards } from '../../components/ui';
import { useSessionStore } from '../../store/sessionStore';

const ClinicScreen = () => {
  const { t } = useTranslation();
  const clinicName = useSessionStore(state => state.session?.user.orgName);
  const clinicQuery = useClinicQuery();
  const organisationQuery = useOrganisationQuery();

  return (
    <Screen
      header={<TabHeader title={t('tabs.Clinic')} subtitle={clinicName} />}
      onRefresh={() =>
        Promise.all([clinicQuery.refetch(), organisationQuery.refetch()])
      }
    >
      {organisationQuery.data && (
        <SetupChecklist organisation={organisationQuery.data} />
      )}
      <TwoColumns
        primary={
          <QueryContent
            query={clinicQuery}
            skeleton={<SkeletonCards count={2} />}
          >
            {clinic => <InviteCodeCard clinic={clinic} />}
          </QueryContent>
        }
        secondary={<ClinicLinks />}
      />
    </Screen>
  );
};

export default ClinicScreen;
