import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import { startStubApi } from '../../dev/stubApi';
import { ROUTES } from '../../dev/stubApi/routes';
import openApi from '../../server/openapi.json';

const VISIT_REQUEST = {
  reason: 'Knee pain',
  preferredSlots: ['2027-01-26T17:00:00Z'],
};
const BODIES_BY_ROUTE = {
  'PUT /profile': { city: 'Oakland, CA' },
  'POST /appointments': VISIT_REQUEST,
  'POST /appointments/{appointmentId}/reschedule': VISIT_REQUEST,
};

const ajv = addFormats(new Ajv({ allErrors: true, strictSchema: false }));
ajv.addSchema(openApi, 'openapi');

let stubApi;

beforeEach(async () => {
  stubApi = await startStubApi();
});

afterEach(() => stubApi.stop());

const callRoute = async route => {
  const [method, path] = route
    .replace('{appointmentId}', stubApi.records.appointments[0].id)
    .replace('{messageId}', stubApi.records.messages[0].id)
    .replace('/slots', '/slots?from=2027-01-25')
    .split(' ');
  const response = await fetch(stubApi.url + path, {
    method,
    body: JSON.stringify(BODIES_BY_ROUTE[route]),
  });
  const text = await response.text();
  return { status: response.status, body: text ? JSON.parse(text) : null };
};

/** Returns the schema violations of a response, or null if it has none. */
const findSchemaErrors = (route, { status, body }) => {
  const [method, path] = route.split(' ');
  const { responses } = openApi.paths[path][method.toLowerCase()];
  const { content } = responses[status >= 400 ? 'default' : status];
  const schema = content
    ? { $ref: `openapi${content['application/json'].schema.$ref}` }
    : { type: 'null' };
  ajv.validate(schema, body);
  return ajv.errors;
};

const postFault = fault =>
  fetch(`${stubApi.url}/stub/faults`, {
    method: 'POST',
    body: JSON.stringify(fault),
  });

it.each(Object.keys(ROUTES))(
  'answers %s as openapi.json describes',
  async route => {
    const response = await callRoute(route);

    expect(response.status).toBeLessThan(300);
    expect(findSchemaErrors(route, response)).toBeNull();
  },
);

it.each([
  { status: 401 },
  { status: 403 },
  { status: 422, fields: { city: 'Too long.' } },
  { status: 500 },
])(
  'answers a fault with status $status as openapi.json describes',
  async fault => {
    stubApi.setFault(fault);

    const response = await callRoute('PUT /profile');

    expect(response.status).toBe(fault.status);
    expect(findSchemaErrors('PUT /profile', response)).toBeNull();
  },
);

it('fails the schema check with a record that lacks a field', async () => {
  delete stubApi.records.profile.dob;

  const response = await callRoute('GET /profile');

  expect(findSchemaErrors('GET /profile', response)).toMatchObject([
    { params: { missingProperty: 'dob' } },
  ]);
});

it.each(['GET /staff/patients', 'GET /messages/unknown'])(
  'answers %s with 404',
  async route => {
    expect(await callRoute(route)).toMatchObject({
      status: 404,
      body: { code: 'not_found' },
    });
  },
);

it('returns a write in later reads', async () => {
  await callRoute('PUT /profile');

  expect((await callRoute('GET /profile')).body.city).toBe('Oakland, CA');
});

it('leaves the records unchanged by a write that it fails', async () => {
  stubApi.setFault({ route: 'PUT /profile', status: 500 });

  await callRoute('PUT /profile');

  expect((await callRoute('GET /profile')).body.city).toBe('San Francisco, CA');
});

it('delays a response by delayMs', async () => {
  stubApi.setFault({ delayMs: 300 });
  const startedAt = Date.now();

  await callRoute('GET /health');

  expect(Date.now() - startedAt).toBeGreaterThan(250);
});

it('takes a fault over HTTP', async () => {
  await postFault({ route: 'GET /profile', status: 403 });

  expect((await callRoute('GET /profile')).status).toBe(403);
});

it('clears the faults over HTTP', async () => {
  stubApi.setFault({ status: 500 });

  await callRoute('DELETE /stub/faults');

  expect((await callRoute('GET /profile')).status).toBe(200);
});

it.each([{ route: 'GET /unknown' }, { status: 42 }])(
  'refuses the fault %j',
  async fault => {
    expect((await postFault(fault)).status).toBe(400);
  },
);
