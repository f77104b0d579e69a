import { isIPv6 } from 'node:net';

const IPV6_GROUP_COUNT = 8;
const IPV6_NETWORK_GROUP_COUNT = 4;

/**
 * Identifies a caller for rate limiting from an `X-Forwarded-For` value. Only the last entry counts, because the
 * platform appends it and a client controls the others. An IPv6 caller owns a whole /64 network.
 */
export function getCallerNetwork(forwardedFor: string): string {
  const address = forwardedFor.slice(forwardedFor.lastIndexOf(',') + 1).trim();
  if (!isIPv6(address) || address.includes('.')) return address;

  const [leadingGroups = [], trailingGroups = []] = address.split('::').map((half) => half.split(':').filter(Boolean));
  const omittedGroups = Array<string>(IPV6_GROUP_COUNT - leadingGroups.length - trailingGroups.length).fill('0');
  return [...leadingGroups, ...omittedGroups, ...trailingGroups].slice(0, IPV6_NETWORK_GROUP_COUNT).join(':');
}
