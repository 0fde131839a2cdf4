import { createHmac } from 'node:crypto';

import ipaddr from 'ipaddr.js';

/** An IPv6 subscriber can use any address of a /64 network, so that network is one client. */
function normalizeAddress(address: string): string {
  if (!ipaddr.isValid(address)) return address;

  const parsedAddress = ipaddr.process(address);
  if (parsedAddress instanceof ipaddr.IPv4) return parsedAddress.toString();
  return parsedAddress.parts.slice(0, 4).join(':');
}

/** Uses an HMAC because a plain hash of an IPv4 address is reversed by enumeration. */
export function computeClientKey(secret: string, address = 'unknown'): string {
  return createHmac('sha256', secret).update(normalizeAddress(address)).digest('base64url');
}
