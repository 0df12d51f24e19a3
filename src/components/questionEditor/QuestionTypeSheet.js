import { useTranslation } from 'react-i18next';
import { BottomSheet, Column, Icon, ListRow } from '../ui';

const TYPE_ICONS = {
  text: 'text',
  yesno: 'toggle-switch-outline',
  choice: 'radiobox-marked',
  multichoice: 'checkbox-multiple-marked-outline',
  number: 'numeric',
  date: 'calendar-outline',
  section: 'format-title',
};

/** `sheet` is from useSheetSelection. */
const QuestionTypeSheet = ({ title, currentType, sheet }) => {
  const { t } = useTranslation('forms', { keyPrefix: 'types' });

  return (
    <BottomSheet title={title} {...sheet.sheetProps}>
      <Column>
        {Object.entries(TYPE_ICONS).map(([type, icon]) => (
          <ListRow
            key={type}
            icon={icon}
            title={t(`${type}.label`)}
            subtitle={t(`${type}.description`)}
            trailing={
              type === currentType && <Icon name="check-circle" tone="accent" />
            }
            onPress={() => sheet.select(type)}
          />
        ))}
      </Column>
    </BottomSheet>
  );
};

export default QuestionTypeSheet;
