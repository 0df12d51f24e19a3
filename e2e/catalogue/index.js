import { accountScreens } from './screens/account';
import { clinicScreens } from './screens/clinic';
import { formScreens } from './screens/forms';
import { frontDeskScreens } from './screens/frontDesk';
import { kioskScreens } from './screens/kiosk';
import { notificationTapScreens } from './screens/notificationTaps';
import { patientScreens } from './screens/patient';
import { patientRecordScreens } from './screens/patientRecords';
import { precheckinScreens } from './screens/precheckin';

/**
 * A route, a step of the wizard, a state of the kiosk, or a sheet.
 *
 * @typedef {object} CatalogueScreen
 * @property {string} name
 * @property {string} route A route of a nested stack is written as 'Parent/Child'.
 * @property {import('./users').CatalogueUser} user
 * @property {import('./steps').Step[]} steps Lead there from the launch of the app. They must not
 *   change the demo data, which all screens share.
 * @property {('loading' | 'error' | 'offline-unloaded' | 'empty')[]} [states] Its states without
 *   data. The last step requests that data.
 * @property {boolean} [isLoadedAtLaunch] The launch of the app requests the data instead.
 * @property {object} [deviceState] Changes to the simulated phone.
 */

/** @type {CatalogueScreen[]} */
export const SCREENS = [
  ...accountScreens,
  ...patientScreens,
  ...notificationTapScreens,
  ...precheckinScreens,
  ...frontDeskScreens,
  ...patientRecordScreens,
  ...formScreens,
  ...clinicScreens,
  ...kioskScreens,
];
