import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useExternalLinks from '../../hooks/useExternalLinks';
import { Button, Row } from '../ui';

const LocationButtons = ({ location }) => {
  const { t } = useTranslation('directions');
  const { callPhone, openMaps } = useExternalLinks();

  return (
    <Row wrap>
      <Button
        label={t('call')}
        icon="phone-outline"
        variant="outline"
        onPress={() => callPhone(location.phone)}
        style={styles.button}
      />
      <Button
        label={t('openMaps')}
        icon="navigation-variant-outline"
        onPress={() => openMaps(location)}
        style={styles.button}
      />
    </Row>
  );
};

const styles = StyleSheet.create({ button: { flexGrow: 1 } });

export default LocationButtons;
