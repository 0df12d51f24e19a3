import { useTranslation } from 'react-i18next';
import { useProvidersQuery } from '../../api/services/providers';
import { PagedList, Screen, StackHeader } from '../../components/layout';
import ProviderListItem from '../../components/providers/ProviderListItem';
import { Button } from '../../components/ui';

const ProviderListScreen = ({ navigation }) => {
  const { t } = useTranslation('clinic', { keyPrefix: 'providers' });
  const query = useProvidersQuery();

  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title={t('title')} />}
      footer={
        <Button
          label={t('add')}
          icon="plus"
          onPress={() => navigation.navigate('EditProvider')}
        />
      }
    >
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <ProviderListItem
            provider={item}
            onPress={() =>
              navigation.navigate('ProviderSchedule', { providerId: item.id })
            }
          />
        )}
        emptyMessage={{
          icon: 'doctor',
          title: t('emptyTitle'),
          message: t('emptyMessage'),
        }}
      />
    </Screen>
  );
};

export default ProviderListScreen;
