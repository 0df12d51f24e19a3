import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormsQuery } from '../../api/services/forms';
import { buildFormListItems } from '../../utils/forms';
import { PagedList } from '../layout';
import { SectionTitle } from '../ui';
import { EDITOR_ROUTES } from './editorRoutes';
import FormCard from './FormCard';
import { FORM_ICONS } from './formIcons';

const getItemType = item => (item.isTitle ? 'title' : 'form');

const FormList = ({ formType }) => {
  const { t } = useTranslation('forms');
  const navigation = useNavigation();
  const query = useFormsQuery(formType);

  const renderItem = ({ item }) =>
    item.isTitle ? (
      <SectionTitle title={t('list.retiredTitle')} />
    ) : (
      <FormCard formType={formType} form={item} />
    );

  return (
    <PagedList
      query={query}
      items={query.data && buildFormListItems(query.data.items)}
      getItemType={getItemType}
      renderItem={renderItem}
      emptyMessage={{
        icon: FORM_ICONS[formType],
        title: t(`${formType}.emptyTitle`),
        message: t(`${formType}.emptyMessage`),
        action: {
          icon: 'plus',
          label: t(`${formType}.newTitle`),
          onPress: () => navigation.navigate(EDITOR_ROUTES[formType]),
        },
      }}
    />
  );
};

export default FormList;
