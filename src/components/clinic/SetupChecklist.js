import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { listBookableLocations } from '../../utils/schedule';
import { FormSection } from '../form';
import { Button, Column, ListRow, ProgressBar } from '../ui';

const listSetupSteps = organisation => [
  { name: 'clinic', isDone: true },
  {
    name: 'location',
    icon: 'map-marker-outline',
    route: 'EditLocation',
    isDone: organisation.locations.length > 0,
  },
  {
    ...(organisation.providers.length > 0
      ? { name: 'hours', route: 'Providers' }
      : { name: 'provider', route: 'EditProvider' }),
    icon: 'doctor',
    isDone: listBookableLocations(organisation).length > 0,
  },
];

/** What `organisation` lacks before it can take a booking. It renders nothing once it can. */
const SetupChecklist = ({ organisation }) => {
  const { t } = useTranslation('clinic', { keyPrefix: 'setup' });
  const navigation = useNavigation();
  const steps = listSetupSteps(organisation);
  const nextStep = steps.find(step => !step.isDone);
  if (!nextStep) {
    return null;
  }

  return (
    <FormSection title={t('title')} hint={t('hint')}>
      <ProgressBar
        label={t('title')}
        fraction={steps.indexOf(nextStep) / steps.length}
      />
      <Column>
        {steps.map(({ name, icon, isDone }) => (
          <ListRow
            key={name}
            icon={isDone ? 'check-bold' : icon}
            tone={isDone ? 'success' : 'accent'}
            title={t(`${name}.title`)}
            subtitle={isDone ? t('done') : t(`${name}.hint`)}
          />
        ))}
      </Column>
      <Button
        label={t(`${nextStep.name}.title`)}
        onPress={() => navigation.navigate(nextStep.route)}
      />
    </FormSection>
  );
};

export default SetupChecklist;
