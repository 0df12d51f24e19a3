import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStartKioskMutation } from '../../api/services/kiosk';
import { useOrganisationQuery } from '../../api/services/organisation';
import { QueryContent } from '../feedback';
import {
  BottomSheet,
  Button,
  Column,
  FieldMessage,
  ListRow,
  ReadOnlyContext,
} from '../ui';
import KioskLocationField from './KioskLocationField';

const EXPLANATION_ICONS = { scanning: 'qrcode-scan', signOut: 'lock-outline' };

const StartKioskSheet = ({ isOpen, onClose }) => {
  const { t } = useTranslation('kiosk');
  const organisationQuery = useOrganisationQuery();
  const mutation = useStartKioskMutation();
  const [chosenLocationId, setChosenLocationId] = useState(null);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const locations = organisationQuery.data?.locations ?? [];
  const locationId =
    locations.length === 1 ? locations[0].id : chosenLocationId;
  const isLocationMissing = locations.length > 0 && !locationId;
  const errorMessage =
    isSubmitted && isLocationMissing
      ? t('start.locationRequired')
      : mutation.error?.message;

  const startKiosk = () => {
    setIsSubmitted(true);
    if (!isLocationMissing) {
      mutation.mutate({ locationId });
    }
  };

  const clearError = () => {
    setIsSubmitted(false);
    mutation.reset();
  };

  return (
    <BottomSheet
      isOpen={isOpen}
      title={t('start.title')}
      onClose={onClose}
      onHidden={clearError}
      footer={
        <>
          <FieldMessage error={errorMessage} />
          <Button
            label={t('start.confirm')}
            isDisabled={!organisationQuery.data}
            isBusy={mutation.isPending}
            onPress={startKiosk}
          />
        </>
      }
    >
      <Column>
        {Object.entries(EXPLANATION_ICONS).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`start.${name}.title`)}
            subtitle={t(`start.${name}.detail`)}
          />
        ))}
      </Column>
      <QueryContent query={organisationQuery}>
        {() =>
          locations.length > 0 && (
            <ReadOnlyContext value={mutation.isPending}>
              <KioskLocationField
                locations={locations}
                value={locationId}
                onChange={setChosenLocationId}
              />
            </ReadOnlyContext>
          )
        }
      </QueryContent>
    </BottomSheet>
  );
};

export default StartKioskSheet;
