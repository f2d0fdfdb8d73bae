import {addDays} from '@stridekin/core/calendar';

const ENDS_THE_SESSION = ['POST /auth/sign-out', 'DELETE /account'];

const BY_NAME = {
  email: 'someone@example.com',
  timeZone: 'Pacific/Auckland',
  code: 'ABCD2345',
};

/** Every route of the OpenAPI document, with those that destroy things last. */
export async function routesOf(server) {
  const {paths} = (await server.anonymous.get('/openapi.json')).body;
  const routes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([verb, operation]) => {
      const method = verb.toUpperCase();
      const name = `${method} ${path}`;
      return {
        ...operation,
        name,
        method,
        path,
        endsSession: ENDS_THE_SESSION.includes(name),
      };
    }),
  );
  const harmOf = route => 2 * route.endsSession + (route.method === 'DELETE');
  return routes.sort((a, b) => harmOf(a) - harmOf(b));
}

/** A route's params, query and body as the schema of one object. */
export function requestSchema({parameters = [], requestBody}) {
  const schemaOf = place => {
    const given = parameters.filter(parameter => parameter.in === place);
    return {
      type: 'object',
      properties: Object.fromEntries(
        given.map(each => [each.name, each.schema]),
      ),
      required: given.filter(each => each.required).map(each => each.name),
    };
  };
  const body = requestBody?.content['application/json']?.schema;
  return {
    type: 'object',
    properties: {
      params: schemaOf('path'),
      query: schemaOf('query'),
      ...(body && {body}),
    },
    required: ['params', 'query', 'body'],
  };
}

function sampleText(schema, {random, nextId, today}) {
  const date = addDays(today, random.pick([-400, -3, 0, 0, 1, 60]));
  const byFormat = {
    uuid: nextId,
    date: () => date,
    'date-time': () => `${date}T07:00:00Z`,
  };
  return byFormat[schema.format]?.() ?? 'word'.padEnd(schema.minLength, 'x');
}

/** A value that fits the JSON schema, often at the edge of what it allows. */
export function sample(schema, source) {
  const {random} = source;
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) {
    return sample(random.pick(alternatives), source);
  }
  if (schema.enum || 'const' in schema) {
    return random.pick(schema.enum ?? [schema.const]);
  }
  switch (random.pick([schema.type].flat())) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {})
        .filter(
          ([name]) => schema.required?.includes(name) || random.chance(0.4),
        )
        .map(([name, field]) => [name, BY_NAME[name] ?? sample(field, source)]);
      return Object.fromEntries(fields);
    }
    case 'array': {
      const length = random.pick([0, 1, 3]);
      return Array.from({length}, () => sample(schema.items ?? {}, source));
    }
    case 'integer':
    case 'number': {
      const {minimum = 0, maximum = 1e300} = schema;
      return random.pick([minimum, Math.min(minimum + 60, maximum), maximum]);
    }
    case 'string':
      return sampleText(schema, source);
    case 'boolean':
      return random.chance(0.5);
    default:
      return null;
  }
}

const asText = value =>
  typeof value === 'string' ? value : (JSON.stringify(value) ?? '');

export function urlOf({path}, {params, query}) {
  const filled = path.replace(/\{(\w+)\}/g, (_, name) =>
    encodeURIComponent(asText(params?.[name]).toWellFormed()),
  );
  const pairs = Object.entries(query ?? {}).slice(0, 20);
  const search = new URLSearchParams(
    pairs.map(([name, value]) => [name, asText(value)]),
  );
  return `${filled}?${search}`;
}

export const send = (client, route, request) =>
  client.send(
    route.method,
    urlOf(route, request),
    JSON.stringify(request.body),
    {
      ...(request.body !== undefined && {'content-type': 'application/json'}),
    },
  );

export function idsIn(rows) {
  return [
    ...new Set(rows.join().match(/[\da-f]{8}(-[\da-f]{4}){4}[\da-f]{8}/g)),
  ];
}
