import { setDeviceState } from '../../support/app';
import {
  openSheet,
  tapButton,
  tapTab,
  typeValues,
  waitForText,
} from '../steps';
import {
  NEW_PATIENT,
  NEW_UNLINKED_PATIENT,
  PATIENT,
  SIGNED_OUT,
  STAFF,
} from '../users';

const openAccount = tapButton(/^Account/);
const openSignUp = tapButton('Create an account');

const lockApp = async page => {
  await page.getByRole('switch', { name: 'App lock' }).click();
  await page.getByRole('switch', { checked: true }).waitFor();
  await setDeviceState(page, {
    biometricResult: 'failure',
    appState: 'background',
  });
  await setDeviceState(page, { appState: 'active' });
};

export const accountScreens = [
  { name: 'auth-sign-in', route: 'SignIn', user: SIGNED_OUT, steps: [] },
  {
    name: 'auth-sign-up',
    route: 'SignUp',
    user: SIGNED_OUT,
    steps: [openSignUp],
  },
  {
    name: 'auth-sign-up-invalid',
    route: 'SignUp',
    user: SIGNED_OUT,
    steps: [openSignUp, tapButton('Create account')],
  },
  {
    name: 'auth-discard-sheet',
    route: 'SignUp',
    user: SIGNED_OUT,
    steps: [openSignUp, typeValues({ 'First name': 'Ada' }), openSheet('Back')],
  },
  {
    name: 'auth-access-code',
    route: 'RedeemAccessCode',
    user: SIGNED_OUT,
    steps: [tapButton(/access code/)],
  },
  {
    name: 'auth-notifications',
    route: 'NotificationPermission',
    user: SIGNED_OUT,
    deviceState: { pushPermission: 'undetermined' },
    steps: [PATIENT.signIn],
  },
  {
    name: 'auth-unlinked-home',
    route: 'Tabs',
    user: NEW_UNLINKED_PATIENT,
    deviceState: { pushPermission: 'denied' },
    steps: [],
  },
  {
    name: 'account-patient',
    route: 'Account',
    user: PATIENT,
    steps: [openAccount],
  },
  {
    name: 'account-staff',
    route: 'Account',
    user: STAFF,
    steps: [tapTab('Clinic'), openAccount],
  },
  {
    name: 'account-sign-out-sheet',
    route: 'Account',
    user: PATIENT,
    steps: [openAccount, openSheet('Sign out')],
  },
  {
    name: 'account-password',
    route: 'ChangePassword',
    user: PATIENT,
    steps: [openAccount, tapButton(/^Change password/)],
  },
  {
    name: 'account-merge',
    route: 'MergeRecord',
    user: PATIENT,
    steps: [openAccount, tapButton(/^Enter an access code/)],
  },
  {
    name: 'account-link-clinic',
    route: 'LinkClinic',
    user: NEW_PATIENT,
    steps: [openAccount, tapButton(/^Link another clinic/)],
  },
  {
    name: 'account-delete',
    route: 'DeleteAccount',
    user: PATIENT,
    steps: [openAccount, tapButton(/^Delete account/)],
  },
  {
    name: 'account-delete-sheet',
    route: 'DeleteAccount',
    user: PATIENT,
    steps: [
      openAccount,
      tapButton(/^Delete account/),
      openSheet('Delete my account'),
    ],
  },
  {
    name: 'account-locked',
    route: 'Account',
    user: PATIENT,
    steps: [openAccount, lockApp, waitForText('CheckAhead is locked')],
  },
];
