import logins from '../../../dev/logins.json';
import { openLocationEditor, updateLocation } from '../../support/clinic';
import { signInByApi } from '../../support/records';
import {
  LIST_STATES,
  RECORD_STATES,
  openSheet,
  tapButton,
  tapTab,
  typeValues,
  waitForText,
} from '../steps';
import { NEW_STAFF, NEW_STAFF_WITH_LOCATION, STAFF } from '../users';

const openClinic = tapTab('Clinic');
const openLocations = [openClinic, tapButton(/^Locations/)];
const openProviders = [openClinic, tapButton(/^Providers/)];
const openProvider = [...openProviders, tapButton(/Dr. Leo Marchetti/)];

const startKioskByApi = async () => {
  const { api } = await signInByApi(logins.staff);
  const { items } = await api.get('/staff/locations');
  await api.post('/auth/kiosk', { locationId: items[0].id });
};

export const clinicScreens = [
  {
    name: 'clinic-overview',
    route: 'Clinic',
    steps: [openClinic],
    states: RECORD_STATES,
  },
  {
    name: 'clinic-setup',
    route: 'Clinic',
    user: NEW_STAFF,
    steps: [openClinic],
  },
  {
    name: 'clinic-invite-code-sheet',
    route: 'Clinic',
    steps: [openClinic, openSheet('New code')],
  },
  {
    name: 'clinic-locations',
    route: 'Locations',
    steps: openLocations,
    states: LIST_STATES,
  },
  {
    name: 'clinic-location-editor',
    route: 'EditLocation',
    steps: [...openLocations, tapButton(/^Cole Valley Clinic/)],
  },
  {
    name: 'clinic-location-conflict',
    route: 'EditLocation',
    user: NEW_STAFF_WITH_LOCATION,
    steps: [
      (page, { location }) => openLocationEditor(page, location),
      typeValues({ City: 'Oakland', Phone: '510 555 0100' }),
      (_page, clinic) =>
        updateLocation(clinic, { city: 'Berkeley', phone: '510 555 0142' }),
      tapButton('Save'),
      waitForText('Changed while you were editing'),
    ],
  },
  {
    name: 'clinic-providers',
    route: 'Providers',
    steps: openProviders,
    states: LIST_STATES,
  },
  {
    name: 'clinic-provider',
    route: 'ProviderSchedule',
    steps: openProvider,
    states: LIST_STATES,
  },
  {
    name: 'clinic-provider-editor',
    route: 'EditProvider',
    steps: [...openProvider, tapButton('Edit provider'), tapButton(/^Monday/)],
  },
  {
    name: 'clinic-add-time-off',
    route: 'AddTimeOff',
    steps: [...openProvider, tapButton('Add time off')],
  },
  {
    name: 'clinic-time-off',
    route: 'TimeOff',
    steps: [...openProvider, tapButton(/Cardiology conference/)],
    states: LIST_STATES,
  },
  {
    name: 'clinic-kiosks',
    route: 'Kiosks',
    steps: [startKioskByApi, openClinic, tapButton(/^Kiosks/)],
    states: LIST_STATES,
  },
].map(screen => ({ user: STAFF, ...screen }));
