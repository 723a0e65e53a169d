import { API_PREFIX, errorResponseSchema, RECORD_COLLECTIONS } from '@shanko/domain';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';

import {
  buildApproveChange,
  buildEscalateChange,
  buildIntake,
  buildMeeting,
  buildMeetingChange,
  buildPatient,
  buildRecords,
  buildReferral,
  buildServeChange,
} from '../test/support/record-factories';
import { setUpServerFixture } from '../test/support/server-fixture';
import { createToken } from './auth/tokens';

const PRIVATE_TEXT = 'private-to-the-other-clinic';
const fixture = setUpServerFixture();

let document;
let routes;
let otherClinic;

beforeAll(async () => {
  document = (await fixture.createClient().get('/openapi.json')).body;
  routes = Object.entries(document.paths).flatMap(([url, operations]) =>
    Object.entries(operations).map(([method, { security, parameters = [] }]) => ({
      url,
      method,
      scheme: security && Object.keys(security[0])[0],
      parameterNames: parameters.map((parameter) => parameter.name),
    })),
  );
  const records = buildRecords({
    patients: [buildPatient({ name: PRIVATE_TEXT })],
    referrals: [buildReferral({ reason: PRIVATE_TEXT })],
    meetings: [buildMeeting({ topic: PRIVATE_TEXT })],
  });
  otherClinic = await fixture.createClinic(records, {
    clinic: { name: PRIVATE_TEXT },
    provider: { name: PRIVATE_TEXT },
    mhvs: [{ name: PRIVATE_TEXT }],
  });
});

function sendRequest({ url, method }, bearer, input = {}) {
  const headers = {
    'content-type': 'application/json',
    ...(bearer && { authorization: `Bearer ${bearer}` }),
  };
  const request =
    method === 'get'
      ? { url: `${url}?${encodeQuery(input)}` }
      : { url, body: JSON.stringify(input) };
  return fixture.testServer.server.inject({ method, headers, ...request });
}

function encodeQuery(input) {
  const entries = Object.entries(input ?? {});
  return new URLSearchParams(
    entries.map(([name, value]) => [
      name,
      typeof value === 'string' ? value : JSON.stringify(value),
    ]),
  );
}

function selectOtherClinicRows() {
  return Promise.all(RECORD_COLLECTIONS.map(otherClinic.selectRows));
}

describe('the OpenAPI document', () => {
  test('lists no public routes but health, sign-in and password codes', () => {
    const publicUrls = routes.filter((route) => !route.scheme).map((route) => route.url);

    expect(publicUrls.sort()).toEqual([
      `${API_PREFIX}/auth/code`,
      `${API_PREFIX}/auth/password`,
      `${API_PREFIX}/auth/sign-in`,
      '/health',
    ]);
  });

  test('describes each kind of change', () => {
    const { schema } =
      document.paths[`${API_PREFIX}/sync/push`].post.requestBody.content['application/json'];
    const entities = schema.properties.changes.items.oneOf.flatMap(
      ({ properties }) => properties.entity.enum,
    );
    expect(entities).toEqual(['referral', 'service', 'escalation', 'meeting']);
  });

  test('describes the fields of an intake record', () => {
    const { schema } =
      document.paths[`${API_PREFIX}/intake`].post.requestBody.content['application/json'];

    expect(schema.required).toEqual(['clinicId']);
    expect(schema.properties.patients.anyOf[0]).toMatchObject({
      maxItems: 500,
      items: {
        required: ['id', 'name', 'ageYears', 'sex', 'village', 'householdId'],
        properties: { ageYears: { type: 'integer', maximum: 120 } },
      },
    });
  });
});

describe('every protected route', () => {
  test.each([
    ['no credential', () => undefined],
    ['an unknown credential', () => 'unknown'],
    [
      'the wrong kind of credential',
      (scheme) => (scheme === 'intakeKey' ? otherClinic.token : otherClinic.key),
    ],
  ])('answers %s with 401', async (_name, getBearer) => {
    for (const route of routes.filter(({ scheme }) => scheme)) {
      const reply = await sendRequest(route, getBearer(route.scheme));

      expect([reply.statusCode, reply.json().error.code], route.url).toEqual([401, 'unauthorized']);
    }
  });

  test('answers a disabled provider with 403', async () => {
    const { token, updateProvider } = await fixture.createClinic();
    await updateProvider({ disabled: true });

    for (const route of routes.filter(({ scheme }) => scheme === 'sessionToken')) {
      expect((await sendRequest(route, token)).statusCode, route.url).toBe(403);
    }
  });

  test("neither reveals nor changes another clinic's records", async () => {
    const { provider } = await fixture.createClinic({});
    const rowsBefore = await selectOtherClinicRows();
    const input = {
      clinicId: otherClinic.clinicId,
      changes: [buildApproveChange(), buildServeChange(), buildMeetingChange()],
    };

    for (const route of routes) {
      const token = await createToken(fixture.database, provider, fixture.clock.now());
      expect((await sendRequest(route, token, input)).body, route.url).not.toContain(PRIVATE_TEXT);
    }

    expect(await selectOtherClinicRows()).toEqual(rowsBefore);
  });
});

const badValueArbitrary = fc.oneof(
  fc.jsonValue({ stringUnit: 'binary', maxDepth: 2 }),
  fc.constantFrom(undefined, '', 'a\0b', '\ud800', "'; --", '{"}', '%', 'x'.repeat(3000)),
  fc.constantFrom(-1, 0, 1.5, 2 ** 31, 1e308, 5e-324, '9'.repeat(16), '9'.repeat(400)),
  fc.constantFrom(
    '0000-01-01',
    '2027-02-30',
    '1000-01-01T00:00:00+23:59',
    '9998-12-31T23:59:59-23:59',
  ),
);

/** Generates copies of `value` in which one nested value is replaced by a bad one. */
function createMutationArbitrary(value) {
  const keys = typeof value === 'object' ? Object.keys(value ?? {}) : [];
  const nestedMutations = keys.map((key) =>
    createMutationArbitrary(value[key]).map((mutation) =>
      Object.assign(structuredClone(value), { [key]: mutation }),
    ),
  );
  const weightedMutations = nestedMutations.map((arbitrary) => ({ arbitrary, weight: 4 }));
  return fc.oneof(badValueArbitrary, ...weightedMutations);
}

test("no generated request gets a 500 or another clinic's data", async () => {
  const { provider, password, key, clinicId } = await fixture.createClinic(buildRecords(), {
    clinic: { id: 'clinic-1' },
  });
  const changes = [
    buildApproveChange(),
    buildServeChange(),
    buildEscalateChange(),
    buildMeetingChange(),
  ];
  // A new id for each change, because a stored outcome would hide the mutation.
  const changeArbitrary = fc
    .tuple(fc.oneof(...changes.map(createMutationArbitrary)), fc.uuid())
    .map(([change, id]) => ({ ...change, id, ...(change?.op === 'create' && { recordId: id }) }));
  const bodyArbitraries = {
    [`${API_PREFIX}/intake`]: createMutationArbitrary({ clinicId, ...buildIntake() }),
    [`${API_PREFIX}/sync/push`]: fc.oneof(
      createMutationArbitrary({ changes, seen: null }),
      fc.record({ changes: fc.array(changeArbitrary) }),
    ),
  };

  for (const route of routes) {
    const query = Object.fromEntries(route.parameterNames.map((name) => [name, '']));
    const validInput =
      route.method === 'get'
        ? { ...query, clinicId }
        : { identifier: provider.phone, password, code: '000000' };
    const inputArbitrary = bodyArbitraries[route.url] ?? createMutationArbitrary(validInput);

    const property = fc.asyncProperty(inputArbitrary, async (input) => {
      const token = await createToken(fixture.database, provider, fixture.clock.now());
      const reply = await sendRequest(route, route.scheme === 'intakeKey' ? key : token, input);

      expect(reply.body, route.url).not.toContain(PRIVATE_TEXT);
      if (reply.statusCode === 200) return;
      const { code } = errorResponseSchema.parse(reply.json()).error;
      expect(code, route.url).not.toMatch(/^(internal_error|unavailable)$/);
    });
    await fc.assert(property, { numRuns: route.url in bodyArbitraries ? 300 : 60 });
  }
});
