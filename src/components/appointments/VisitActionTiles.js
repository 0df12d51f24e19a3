import { useTranslation } from 'react-i18next';
import { isPastCutoff } from '../../utils/appointments';
import { EqualColumns, ShortcutTile } from '../ui';
import CutoffNotice from './CutoffNotice';
import { listSecondaryActions } from './secondaryActions';

const VisitActionTiles = ({ appointment, onAction }) => {
  const { t } = useTranslation('appointments');
  const actions = listSecondaryActions(appointment);
  if (actions.length === 0) {
    return null;
  }

  return (
    <>
      {isPastCutoff(appointment) && <CutoffNotice />}
      <EqualColumns minWidth={88}>
        {actions.map(({ name, icon, tone }) => (
          <ShortcutTile
            key={name}
            icon={icon}
            tone={tone}
            label={t(`actions.${name}`)}
            onPress={() => onAction(name, appointment)}
          />
        ))}
      </EqualColumns>
    </>
  );
};

export default VisitActionTiles;
