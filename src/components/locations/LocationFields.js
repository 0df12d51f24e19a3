import { useTranslation } from 'react-i18next';
import { parseCoordinates } from '../../utils/coordinates';
import { FormSection, FormTextField } from '../form';
import { getFieldProps } from '../profile/fieldProps';
import CoordinatesPreview from './CoordinatesPreview';

const LocationFields = ({ form }) => {
  const { t } = useTranslation('clinic');
  const getContactProps = name =>
    getFieldProps(name, { form, isStaffEntry: true });

  const validateCoordinates = text => {
    const { errorCode } = parseCoordinates(text);
    return !errorCode || t(`map.errors.${errorCode}`);
  };

  return (
    <>
      <FormSection title={t('details')} hint={t('locations.detailsHint')}>
        <FormTextField
          form={form}
          name="name"
          nextField="addressLine"
          isRequired
          label={t('locations.name')}
          autoCapitalize="words"
          autoComplete="off"
        />
        <FormTextField
          {...getContactProps('addressLine')}
          nextField="city"
          isRequired
        />
        <FormTextField
          {...getContactProps('city')}
          nextField="postcode"
          isRequired
        />
        <FormTextField
          {...getContactProps('postcode')}
          nextField="phone"
          autoCapitalize="characters"
        />
        <FormTextField
          {...getContactProps('phone')}
          nextField="coordinates"
          isRequired
          icon="phone-outline"
          inputMode="tel"
        />
      </FormSection>
      <FormSection title={t('map.title')} hint={t('map.hint')}>
        <FormTextField
          form={form}
          name="coordinates"
          isRequired
          validate={validateCoordinates}
          label={t('map.coordinates')}
          icon="crosshairs-gps"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
          returnKeyType="done"
        />
        <CoordinatesPreview form={form} />
      </FormSection>
    </>
  );
};

export default LocationFields;
