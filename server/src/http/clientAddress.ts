import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** The address that rate limits count by. An IPv6 client can use any address of its /64 network. */
export function getClientAddress({ ip = '' }: Request): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

/** The client's whole address, for a record. */
export function getIpAddress({ ip = '' }: Request): string | null {
  return ipaddr.isValid(ip) ? ipaddr.process(ip).toString() : null;
}
