import { useTranslation } from 'react-i18next';
import useIsNarrowLayout from '../../hooks/useIsNarrowLayout';
import { DECISION_APPEARANCES } from '../submission/DecisionChip';
import {
  Button,
  IconButton,
  IconTile,
  ListCard,
  ListRow,
  ThemedText,
} from '../ui';

/** The decisions that the signature covers. `onChange` gets the ID of the form to open again. */
const DecisionSummaryCard = ({ consentForms, decisions, onChange }) => {
  const { t } = useTranslation('precheckin');
  const isNarrow = useIsNarrowLayout();

  return (
    <ListCard>
      {consentForms.map(({ id, title }) => {
        const { icon, tone } = DECISION_APPEARANCES[decisions[id]];
        const changeLabel = t('signature.changeLabel', { title });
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
              isNarrow ? (
                <IconButton
                  icon="pencil-outline"
                  tone="accent"
                  label={changeLabel}
                  onPress={() => onChange(id)}
                />
              ) : (
                <Button
                  variant="text"
                  size="inline"
                  label={t('signature.change')}
                  aria-label={changeLabel}
                  onPress={() => onChange(id)}
                />
              )
            }
          />
        );
      })}
    </ListCard>
  );
};

export default DecisionSummaryCard;
