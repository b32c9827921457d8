// Throttling by client address.

import type { Request, RequestHandler } from 'express';
import ipaddr from 'ipaddr.js';
import type { ServiceContext } from '../services/serviceContext';
import type { ThrottleName } from '../services/throttling/limits';
import { createThrottle } from '../services/throttling/throttle';

const IPV6_PREFIX_BYTE_COUNT = 8;

/** Identifies an IPv4 address, or the /64 prefix that one IPv6 client controls. */
export function getClientKey({ ip = '' }: Request): string {
  if (!ipaddr.isValid(ip)) return ip;
  const addressBytes = ipaddr.process(ip).toByteArray();
  return addressBytes.slice(0, IPV6_PREFIX_BYTE_COUNT).join('.');
}

export function throttleByAddress(
  { database }: Pick<ServiceContext, 'database'>,
  name: ThrottleName
): RequestHandler {
  const throttle = createThrottle(database, name);
  return async (request, _response, next) => {
    await throttle.countRequest(getClientKey(request));
    next();
  };
}
