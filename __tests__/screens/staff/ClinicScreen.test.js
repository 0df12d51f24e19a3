import { screen, userEvent } from '@testing-library/react-native';
import ClinicScreen from '../../../src/screens/staff/ClinicScreen';
import { ORGANISATION, PROVIDER } from '../../support/appointments';
import { renderScreen } from '../../support/renderScreen';
import { STAFF_USER } from '../../support/users';

const renderClinic = async organisationFields => {
  const rendered = await renderScreen(ClinicScreen, {
    user: STAFF_USER,
    responses: {
      'GET /org': { ...ORGANISATION, ...organisationFields },
      'GET /staff/clinic': { name: ORGANISATION.name, inviteCode: 'BVFH2468' },
    },
  });
  await screen.findByText('BVFH 2468');
  return rendered;
};

it.each([
  ['Add a location', { locations: [], providers: [] }],
  ['Add a provider', { providers: [] }],
  ["Set a provider's hours", { providers: [{ ...PROVIDER, locationIds: [] }] }],
])('offers %j as the next set-up step', async (name, fields) => {
  await renderClinic(fields);

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

it('hides the checklist once a visit can be booked', async () => {
  await renderClinic();

  expect(screen.queryByText('Set up your clinic')).toBeNull();
});

it("shares the invite code with the clinic's name", async () => {
  const { device } = await renderClinic();

  await userEvent.press(screen.getByRole('button', { name: 'Share' }));

  expect(device.store.getState().sharedItems).toEqual([
    { text: expect.stringMatching(/^Riverside Family Health .* BVFH 2468$/) },
  ]);
});
