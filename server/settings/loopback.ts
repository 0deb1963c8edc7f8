import ipaddr from 'ipaddr.js';

/** Takes a listening address, or a URL's host name with its brackets. */
export function isLoopback(host: string): boolean {
  const bare = host.toLowerCase().replace(/^\[|\]$/g, '');
  return (
    bare === 'localhost' ||
    (ipaddr.isValid(bare) && ipaddr.process(bare).range() === 'loopback')
  );
}
