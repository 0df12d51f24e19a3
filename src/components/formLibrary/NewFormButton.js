import { useTranslation } from 'react-i18next';
import useSheetSelection from '../../hooks/useSheetSelection';
import { BottomSheet, Button, Column, ListRow } from '../ui';
import { FORM_ICONS } from './formIcons';

/** `onSelect` gets 'questionnaire', 'consent' or 'import'. */
const NewFormButton = ({ onSelect }) => {
  const { t } = useTranslation('forms');
  const sheet = useSheetSelection(onSelect);

  return (
    <>
      <Button
        variant="outline"
        size="pill"
        icon="plus"
        label={t('list.new')}
        onPress={sheet.open}
      />
      <BottomSheet title={t('list.newTitle')} {...sheet.sheetProps}>
        <Column>
          {Object.entries(FORM_ICONS).map(([choice, icon]) => (
            <ListRow
              key={choice}
              icon={icon}
              title={t(`${choice}.name`)}
              subtitle={t(`${choice}.description`)}
              onPress={() => sheet.select(choice)}
            />
          ))}
        </Column>
      </BottomSheet>
    </>
  );
};

export default NewFormButton;
