// Holds both sides of a scripted call to the contract. Each function lists what is wrong, in words.
import {
  accountApi,
  authApi,
  errorBody,
  ERRORS,
  idempotencyKey,
  limitApi,
  notificationApi,
  pushApi,
  recoveryApi,
  supportApi,
  topUpApi,
  walletApi,
  wristbandApi,
} from '@school-wallet/contract';
import { z } from 'zod';

const ROUTES = [
  accountApi,
  authApi,
  limitApi,
  notificationApi,
  pushApi,
  recoveryApi,
  supportApi,
  topUpApi,
  walletApi,
  wristbandApi,
]
  .flatMap(Object.values)
  .map((endpoint) => ({
    endpoint,
    pattern: new RegExp(`^${endpoint.method} ${endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`),
  }));

const routeOf = ({ route }) => ROUTES.find(({ pattern }) => pattern.test(route));

const NOTHING = z.object({});
const PAYMENT = z.union([walletApi.transaction.response, topUpApi.get.response]);

/** A schema drops the fields that it does not name, so they are found by what is missing after parsing. */
function droppedFields(given, parsed, path) {
  if (typeof given !== 'object' || given === null) return [];
  return Object.entries(given).flatMap(([name, value]) =>
    value === undefined || name in parsed
      ? droppedFields(value, parsed[name], `${path}.${name}`)
      : [`${path}.${name}: Not in the contract`],
  );
}

function misfits(part, schema, value) {
  const { data, error } = schema.safeParse(value);
  return error
    ? error.issues.map(({ path, message }) => `${[part, ...path].join('.')}: ${message}`)
    : droppedFields(value, data, part);
}

export function breachesInRequest(request) {
  const { route, query = {}, body = {}, token, key } = request;
  const { endpoint, pattern } = routeOf(request) ?? {};
  if (!endpoint) return [`${route}: Not in the contract`];
  return [
    ...misfits(`${route} params`, endpoint.params ?? NOTHING, { ...pattern.exec(route).groups }),
    ...misfits(`${route} query`, endpoint.query ?? NOTHING, query),
    ...misfits(`${route} body`, endpoint.body ?? NOTHING, body),
    ...(endpoint.access === 'public' ? [] : misfits(`${route} token`, z.string(), token)),
    ...(endpoint.movesMoney || key ? misfits(`${route} key`, idempotencyKey, key) : []),
  ];
}

function misfitsOfError(part, status, body) {
  const wrong = misfits(part, errorBody, body);
  if (wrong.length > 0) return wrong;
  return misfits(`${part} status`, z.literal(ERRORS[body.error.code].status), status);
}

/** `settled` is the earlier request that a settle call asks about, if this test sent it. */
export function breachesInAnswer(request, status, body, settled = undefined) {
  const part = `${request.route} answer`;
  if (status >= 300) return misfitsOfError(part, status, body);
  const endpoint = routeOf(request)?.endpoint;
  const wrong = misfits(part, endpoint?.response ?? z.undefined(), body);
  if (wrong.length > 0 || endpoint !== walletApi.settlePayment) return wrong;
  // Settling repeats a write's first answer inside its own.
  const first = settled ? (routeOf(settled).endpoint.response ?? z.null()) : PAYMENT;
  return body.status < 300
    ? misfits(`${part}.body`, first, body.body)
    : misfitsOfError(`${part}.body`, body.status, body.body);
}
