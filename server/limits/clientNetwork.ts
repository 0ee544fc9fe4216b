import ipaddr from 'ipaddr.js';

/** The usual allocation to one subscriber, who can send from any address in it. */
const IPV6_PREFIX_LENGTH = 56;

/** The rate limit subject for `ip`: an IPv4 address, also if IPv4-mapped, or an IPv6 prefix. */
export const getClientNetwork = (ip: string): string => {
    // A trusted proxy may forward a placeholder such as "unknown".
    if (!ipaddr.isValid(ip)) return ip;
    const address = ipaddr.process(ip);
    if (address.kind() === 'ipv4') return address.toString();
    return ipaddr.IPv6.networkAddressFromCIDR(`${ip}/${IPV6_PREFIX_LENGTH}`).toString();
};
