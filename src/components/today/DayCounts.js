import { useTranslation } from 'react-i18next';
import { EqualColumns } from '../ui';
import DayCountTile from './DayCountTile';

const ICONS_BY_COUNT_NAME = {
  arrivedCount: 'map-marker-check-outline',
  formsDoneCount: 'clipboard-check-outline',
  formsToDoCount: 'clipboard-edit-outline',
};

const DayCounts = ({ summary }) => {
  const { t } = useTranslation('frontDesk');
  return (
    <EqualColumns minWidth={88}>
      {Object.entries(ICONS_BY_COUNT_NAME).map(([name, icon]) => (
        <DayCountTile
          key={name}
          label={t(`day.counts.${name}`)}
          icon={icon}
          count={summary?.[name]}
        />
      ))}
    </EqualColumns>
  );
};

export default DayCounts;
