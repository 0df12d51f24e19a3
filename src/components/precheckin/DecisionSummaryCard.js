import { useTranslation } from 'react-i18next';
import { DECISION_APPEARANCES } from '../submission/DecisionChip';
import { Button, IconTile, ListCard, ListRow, ThemedText } from '../ui';

/** The decisions that the signature covers. `onChange` gets the ID of the form to open again. */
const DecisionSummaryCard = ({ consentForms, decisions, onChange }) => {
  const { t } = useTranslation('precheckin');

  return (
    <ListCard>
      {consentForms.map(({ id, title }) => {
        const { icon, tone } = DECISION_APPEARANCES[decisions[id]];
        return (
          <ListRow
            key={id}
            leading={<IconTile isRound icon={icon} tone={tone} size={40} />}
            title={title}
            subtitle={
              <ThemedText variant="small" weight="medium" tone={tone}>
                {t(`consent.${decisions[id]}`)}
              </ThemedText>
            }
            trailing={
              <Button
                variant="text"
                size="inline"
                label={t('signature.change')}
                aria-label={t('signature.changeLabel', { title })}
                onPress={() => onChange(id)}
              />
            }
          />
        );
      })}
    </ListCard>
  );
};

export default DecisionSummaryCard;
