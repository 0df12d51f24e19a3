import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useClinicTime from '../../hooks/useClinicTime';
import useDisclosure from '../../hooks/useDisclosure';
import { spacing } from '../../theme';
import {
  BottomSheet,
  Column,
  Divider,
  Icon,
  KeyValueRow,
  Row,
  ThemedText,
  Touchable,
} from '../ui';
import ConsentText from './ConsentText';
import DecisionChip from './DecisionChip';

/** Opens the exact text that was decided on. A `consent` not submitted yet has no `decidedAt`. */
const ConsentDecisionRow = ({ consent }) => {
  const { title, body, formVersion, decision, decidedAt } = consent;
  const { t } = useTranslation('precheckin');
  const { formatVisitTime } = useClinicTime();
  const sheet = useDisclosure();

  return (
    <>
      <Touchable
        aria-label={t('common:field.labelWithValue', {
          label: title,
          value: t(`consent.${decision}`),
        })}
        accessibilityHint={t('submission.openConsentHint')}
        onPress={sheet.open}
        style={styles.row}
      >
        <Column fill>
          <KeyValueRow label={title}>
            <DecisionChip decision={decision} />
          </KeyValueRow>
        </Column>
        <Icon name="chevron-right" />
      </Touchable>
      <BottomSheet isOpen={sheet.isOpen} title={title} onClose={sheet.close}>
        <Row wrap>
          <DecisionChip decision={decision} />
          <ThemedText variant="small" color="textSubtle">
            {decidedAt
              ? t('consent.versionAndTime', {
                  version: formVersion,
                  time: formatVisitTime(decidedAt),
                })
              : t('consent.version', { version: formVersion })}
          </ThemedText>
        </Row>
        <Divider />
        <ConsentText body={body} />
      </BottomSheet>
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});

export default ConsentDecisionRow;
