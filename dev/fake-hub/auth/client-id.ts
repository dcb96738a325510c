import { BlockList, isIP } from 'node:net';
import { URL } from 'node:url';

const LOCAL_ADDRESSES = new BlockList();
LOCAL_ADDRESSES.addSubnet('127.0.0.0', 8);
LOCAL_ADDRESSES.addSubnet('10.0.0.0', 8);
LOCAL_ADDRESSES.addSubnet('172.16.0.0', 12);
LOCAL_ADDRESSES.addSubnet('192.168.0.0', 16);
LOCAL_ADDRESSES.addSubnet('169.254.0.0', 16);
LOCAL_ADDRESSES.addAddress('::1', 'ipv6');
LOCAL_ADDRESSES.addSubnet('fd00::', 8, 'ipv6');
LOCAL_ADDRESSES.addSubnet('fe80::', 10, 'ipv6');

/** A client id on a non-local IP address is valid only in a request to that same host. */
export function isValidClientId(clientId: string, requestUrl: URL): boolean {
  if (!URL.canParse(clientId) || /\/\.\.?(\/|$)/.test(clientId)) return false;
  const { protocol, hash, username, password, hostname, host } = new URL(clientId);
  if (!['http:', 'https:'].includes(protocol) || hash || username || password) return false;
  const address = hostname.replace(/^\[|\]$/g, '');
  const ipVersion = isIP(address);
  return (
    ipVersion === 0 || LOCAL_ADDRESSES.check(address, ipVersion === 6 ? 'ipv6' : 'ipv4') || host === requestUrl.host
  );
}

/** The real hub also accepts a redirect that the page at `clientId` lists. The fake fetches no page. */
export function isValidRedirectUri(clientId: string, redirectUri: string): boolean {
  return URL.canParse(redirectUri) && new URL(redirectUri).origin === new URL(clientId).origin;
}
