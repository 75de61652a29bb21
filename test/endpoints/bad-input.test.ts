import { endpoints, errorReply } from '@roundbook/contract';
import { LIMITS } from '@roundbook/domain';
import fc from 'fast-check';
import { storedRows } from '../support/stored-rows';
import { suiteServer } from '../support/suite-server';
import { assembleCast, withNewTechnician } from './cast';
import { valuesIn, withValue } from './request-paths';
import { SAMPLED_ENDPOINTS } from './samples';
import { send } from './send';

const RUNS = Number(process.env.PROPERTY_RUNS ?? 25);

const nested = (depth) => (depth === 0 ? 1 : [nested(depth - 1)]);

const oddValue = fc.oneof(
  { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2 }) },
  {
    weight: 8,
    arbitrary: fc.constantFrom(
      ...[
        undefined,
        null,
        true,
        [],
        {},
        [null],
        { a: 1 },
        '',
        ' ',
        'x'.repeat(5000),
        '__proto__',
        'constructor',
      ],
      ...[
        0,
        -1,
        0.5,
        1e-9,
        2 ** 31 - 1,
        2 ** 31,
        2 ** 53 - 1,
        1e308,
        -1e308,
        '99999999999999999999',
        'NaN',
        '1e999',
      ],
      ...['2027-02-30', '0000-01-01', '2000-01-01', '2100-12-31', '9999-12-31', '24:00', '23:59'],
      ...[
        '2027-03-27T10:00:00',
        '2027-13-01T00:00:00Z',
        '2000-01-01T00:00:00+23:59',
        '2100-12-31T23:59:59-23:59',
      ],
      ...[
        "'; --",
        '%_\\?',
        ':companyId',
        '{{x}} $t(y)',
        '<b>',
        '=1+1',
        '\u{1F527}\u0301',
        '\uFDFA'.repeat(120),
      ],
      '00000000-0000-4000-8000-000000000000',
    ),
  },
);

const server = suiteServer();
let company;

beforeAll(async () => {
  await server.setClock('2027-03-10T07:00:00Z');
  company = await assembleCast(await server.newCompany());
});

/** What the sample holds, and the optional inputs that it leaves out. */
function pathsOf(endpoint, request) {
  const declared = ['params', 'query', 'body'].flatMap((part) =>
    Object.keys(endpoint[part]?.shape ?? {}).map((key) => [part, key]),
  );
  return [
    ...new Map(
      [...declared, ...valuesIn(request).map(([path]) => path)].map((path) => [path.join(), path]),
    ).values(),
  ];
}

function expectClearRefusal({ status, text }) {
  expect((status >= 400 && status < 500) || `${status} ${text}`).toBe(true);
  const { code, message, fields } = errorReply.parse(JSON.parse(text)).error;
  for (const words of [message, ...fields.map((field) => field.message)])
    expect(words).toMatch(/^(?!.*undefined)\S.{3}/);
  if (code === 'invalidInput') expect(fields).not.toEqual([]);
  return fields.map(({ path }) => path);
}

const withInput = [
  ...SAMPLED_ENDPOINTS.filter(({ endpoint }) => endpoint.params ?? endpoint.query ?? endpoint.body),
  {
    name: 'signIn',
    endpoint: endpoints.signIn,
    roles: ['technician'],
    sample: ({ technician }) => ({ body: technician.login }),
  },
  {
    name: 'changePassword',
    endpoint: endpoints.changePassword,
    roles: ['technician'],
    sample: ({ technician }) => ({
      body: { currentPassword: technician.login.password, newPassword: 'a longer secret' },
    }),
  },
];

it.each(withInput)(
  '$name refuses bad input clearly, writes none of it, and never fails',
  async ({ endpoint, roles, sample }) => {
    const cast = await withNewTechnician(company);
    const request = await sample(cast);
    const attempt = (changed) => send(cast[roles[0]], endpoint, changed);
    const paths = pathsOf(endpoint, request);

    const before = await storedRows(server, cast.admin);
    for (const path of paths) {
      for (const value of path[0] === 'body' ? ['a\0b', 'half \ud83d', nested(40)] : ['a\0b']) {
        expect(expectClearRefusal(await attempt(withValue(request, path, value)))[0]).toContain(
          path.slice(1).join('.'),
        );
      }
    }
    if (endpoint.body ?? endpoint.upload) {
      const oversized = await attempt({
        ...request,
        file: Buffer.alloc((endpoint.upload?.maxBytes ?? LIMITS.jsonBytes) + 1, ' '),
      });
      expect(oversized.status).toBe(413);
      for (const file of [
        '',
        Buffer.from([0xff, 0xfe, 0, 1]),
        ...(endpoint.body ? ['{"a":', '[]', 'null', '['.repeat(100_000)] : []),
      ]) {
        expectClearRefusal(await attempt({ ...request, file }));
      }
    }
    expect(await storedRows(server, cast.admin)).toEqual(before);

    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...paths), oddValue, async (path, value) => {
        const asSent = path[0] === 'body' || typeof value !== 'object' ? value : JSON.stringify(value);
        // A replayed id would only return the first reply.
        const fresh = request.body?.operationId
          ? withValue(request, ['body', 'operationId'], crypto.randomUUID())
          : request;
        const reply = await attempt(withValue(fresh, path, asSent));
        if (reply.status >= 300) expectClearRefusal(reply);
      }),
      { numRuns: RUNS, endOnFailure: true },
    );
  },
);
