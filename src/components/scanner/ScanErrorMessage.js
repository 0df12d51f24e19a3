import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isInvalidCodeError } from '../../api/services/scan';
import useAnnouncement from '../../hooks/useAnnouncement';
import { Column, IconTile, ThemedText, Tile } from '../ui';
import ScanHint from './ScanHint';

const INVALID_CODE = { icon: 'close-thick', tone: 'danger' };
const NO_ANSWER = { icon: 'cloud-off-outline', tone: 'warning' };

const ScanErrorMessage = ({ audience, error }) => {
  const { t } = useTranslation('kiosk');
  const isInvalidCode = isInvalidCodeError(error);
  const title = t(`errors.${isInvalidCode ? 'invalidCode' : error.kind}`);
  useAnnouncement(title);

  return (
    <Column align="center" gap="xl">
      <Tile isRound tone="surface" size={160}>
        <IconTile
          isRound
          size={124}
          {...(isInvalidCode ? INVALID_CODE : NO_ANSWER)}
        />
      </Tile>
      <Column align="center" gap="sm">
        <ThemedText
          role="heading"
          variant="display"
          align="center"
          style={styles.title}
        >
          {title}
        </ThemedText>
        <ScanHint
          text={t(`${audience}.${isInvalidCode ? 'invalidHint' : 'retryHint'}`)}
        />
      </Column>
    </Column>
  );
};

const styles = StyleSheet.create({ title: { maxWidth: 256 } });

export default ScanErrorMessage;
