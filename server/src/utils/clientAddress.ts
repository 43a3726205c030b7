import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

const IPV6_NETWORK_PART_COUNT = 4;

/** The rate-limit subject of a request: its IPv4 address, or its IPv6 /64, since one subscriber controls a whole /64. */
export function getClientAddress({ ip = '' }: Request): string {
    if (!ipaddr.isValid(ip)) return 'unknown';
    const address = ipaddr.process(ip);
    return address instanceof ipaddr.IPv6 ? address.parts.slice(0, IPV6_NETWORK_PART_COUNT).join(':') : address.toString();
}
