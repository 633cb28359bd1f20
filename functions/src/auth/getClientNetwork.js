import ipaddr from 'ipaddr.js';

// One subscriber commonly holds a whole /56.
const IPV6_PREFIX_LENGTH = 56;

/**
 * Returns the caller's IPv4 address or IPv6 network. Google's front end appends the address that it saw to
 * X-Forwarded-For; a client can forge every earlier entry. A request without the header is local.
 */
export function getClientNetwork(rawRequest) {
  const addressText = rawRequest?.headers['x-forwarded-for']?.split(',').at(-1).trim() ?? '127.0.0.1';
  const address = ipaddr.process(addressText);
  return address.kind() === 'ipv4'
    ? address.toString()
    : ipaddr.IPv6.networkAddressFromCIDR(`${address}/${IPV6_PREFIX_LENGTH}`).toString();
}
