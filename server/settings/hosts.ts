import ipaddr from 'ipaddr.js';

const PRIVATE_RANGES = [
  'loopback',
  'private',
  'uniqueLocal',
  'linkLocal',
  'carrierGradeNat',
];

/** Takes a listening address, or a URL's host name with its brackets. */
function rangeOf(host: string): string | undefined {
  const bare = host.replace(/^\[|\]$/g, '');
  return ipaddr.isValid(bare) ? ipaddr.process(bare).range() : undefined;
}

export function isLoopback(host: string): boolean {
  return host.toLowerCase() === 'localhost' || rangeOf(host) === 'loopback';
}

/** Whether a URL's host can only be on a network of one's own. */
export function isPrivate(host: string): boolean {
  const range = rangeOf(host);
  return range
    ? PRIVATE_RANGES.includes(range)
    : /^[^.]+$|\.local\.?$/.test(host);
}
