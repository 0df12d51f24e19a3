import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOrganisationQuery } from '../../api/services/organisation';
import { QueryContent } from '../feedback';
import { FormSection, FormTextField } from '../form';
import { Notice } from '../ui';
import { parseMinutes } from './providerForm';
import WeeklyHoursEditor from './WeeklyHoursEditor';

const ProviderFields = ({ form }) => {
  const { t } = useTranslation('clinic');
  const navigation = useNavigation();
  const organisationQuery = useOrganisationQuery();

  return (
    <>
      <FormSection title={t('details')}>
        <FormTextField
          form={form}
          name="displayName"
          nextField="specialty"
          isRequired
          label={t('providers.name')}
          note={t('providers.nameNote')}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
        />
        <FormTextField
          form={form}
          name="specialty"
          nextField="visitMinutes"
          isOptional
          label={t('providers.specialty')}
          autoComplete="off"
        />
        <FormTextField
          form={form}
          name="visitMinutes"
          isRequired
          validate={text =>
            Number.isInteger(parseMinutes(text)) ||
            t('providers.invalidMinutes')
          }
          label={t('providers.visitMinutes')}
          note={t('providers.visitMinutesNote')}
          icon="clock-outline"
          inputMode="numeric"
          returnKeyType="done"
        />
      </FormSection>
      <QueryContent query={organisationQuery}>
        {({ locations }) =>
          locations.length > 0 ? (
            <WeeklyHoursEditor form={form} locations={locations} />
          ) : (
            <Notice
              tone="warning"
              icon="map-marker-plus-outline"
              title={t('hours.noLocationTitle')}
              message={t('hours.noLocationMessage')}
              onPress={() => navigation.navigate('EditLocation')}
            />
          )
        }
      </QueryContent>
    </>
  );
};

export default ProviderFields;
