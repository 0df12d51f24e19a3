import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../ui';

const LINKS = [
  { route: 'Providers', key: 'providers', icon: 'doctor' },
  { route: 'Locations', key: 'locations', icon: 'map-marker-outline' },
  { route: 'Kiosks', key: 'kiosks', icon: 'tablet' },
];

const ClinicLinks = () => {
  const { t } = useTranslation('clinic');
  const navigation = useNavigation();

  const renderLink = ({ route, key, icon }) => (
    <ListRow
      key={route}
      icon={icon}
      title={t(`${key}.title`)}
      subtitle={t(`${key}.hint`)}
      onPress={() => navigation.navigate(route)}
    />
  );

  return (
    <>
      <ListCard>{LINKS.map(renderLink)}</ListCard>
      <ListCard>
        {renderLink({
          route: 'Account',
          key: 'account',
          icon: 'account-circle-outline',
        })}
      </ListCard>
    </>
  );
};

export default ClinicLinks;
