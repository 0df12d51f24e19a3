import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EDITOR_ROUTES } from '../../components/formLibrary/editorRoutes';
import FormList from '../../components/formLibrary/FormList';
import NewFormButton from '../../components/formLibrary/NewFormButton';
import { Screen, TabHeader } from '../../components/layout';
import { SegmentedControl } from '../../components/ui';

const FORM_TYPES = ['questionnaire', 'consent'];

const FormListScreen = ({ navigation }) => {
  const { t } = useTranslation('forms');
  const [formType, setFormType] = useState('questionnaire');

  const openEditor = choice => {
    setFormType(choice === 'import' ? 'questionnaire' : choice);
    navigation.navigate(EDITOR_ROUTES[choice]);
  };

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <TabHeader
            title={t('common:tabs.Forms')}
            subtitle={t('list.subtitle')}
            action={<NewFormButton onSelect={openEditor} />}
          />
          <SegmentedControl
            segments={FORM_TYPES.map(value => ({
              value,
              label: t(`${value}.listLabel`),
            }))}
            value={formType}
            onChange={setFormType}
          />
        </>
      }
    >
      <FormList key={formType} formType={formType} />
    </Screen>
  );
};

export default FormListScreen;
