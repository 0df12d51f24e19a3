import { useTranslation } from 'react-i18next';
import {
  useRemoveTimeOffMutation,
  useTimeOffVisitsQuery,
} from '../../api/services/timeOff';
import { PagedList, Screen, StackHeader } from '../../components/layout';
import FollowUpItem from '../../components/timeOff/FollowUpItem';
import TimeOffHero from '../../components/timeOff/TimeOffHero';
import { ConfirmSheet, IconButton } from '../../components/ui';
import useDisclosure from '../../hooks/useDisclosure';
import useSuccessToast from '../../hooks/useSuccessToast';
import { buildFollowUpItems } from '../../utils/timeOff';

const getItemType = item => (item.visit ? item.followUp : 'title');

/** One period of time off, with the patients to call and the other visits that it affects. */
const TimeOffScreen = ({ navigation, route }) => {
  const { t } = useTranslation('clinic', { keyPrefix: 'timeOff' });
  const showSuccessToast = useSuccessToast();
  const { provider, timeOff } = route.params;
  const removeSheet = useDisclosure();
  const removeMutation = useRemoveTimeOffMutation(timeOff.id);
  // The refetch that follows a removal would get a 404.
  const query = useTimeOffVisitsQuery(timeOff.id, {
    isEnabled: !removeMutation.isPending && !removeMutation.isSuccess,
  });

  const handleSheetHidden = () => {
    if (removeMutation.isSuccess) {
      showSuccessToast(t('remove.success'));
      navigation.goBack();
    }
  };

  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader
          title={t('title')}
          subtitle={provider.displayName}
          action={
            <IconButton
              icon="trash-can-outline"
              label={t('remove.confirm')}
              onPress={removeSheet.open}
            />
          }
        />
      }
    >
      <PagedList
        query={query}
        items={query.data && buildFollowUpItems(query.data.items)}
        header={<TimeOffHero timeOff={timeOff} />}
        getItemType={getItemType}
        renderItem={({ item }) => <FollowUpItem item={item} />}
        emptyMessage={{
          icon: 'calendar-check-outline',
          tone: 'success',
          title: t('overlap.emptyTitle'),
          message: t('overlap.emptyMessage'),
        }}
      />
      <ConfirmSheet
        isDestructive
        isOpen={removeSheet.isOpen || removeMutation.isPending}
        title={t('remove.title')}
        message={t('remove.message')}
        confirmLabel={t('remove.confirm')}
        mutation={removeMutation}
        onConfirm={() =>
          removeMutation.mutate(undefined, { onSuccess: removeSheet.close })
        }
        onClose={removeSheet.close}
        onHidden={handleSheetHidden}
      />
    </Screen>
  );
};

export default TimeOffScreen;
