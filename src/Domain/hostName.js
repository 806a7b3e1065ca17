const MAX_HOST_LENGTH = 253;
const MAX_PORT = 65535;
const ADDRESS_PATTERN =
  /^(?:https?:\/\/)?([^/?#:]+?)\.?(?::(\d+))?(?:[/?#].*)?$/;
const LABEL_PATTERN = /^[a-z0-9](?:[a-z0-9-]{0,61}[a-z0-9])?$/;
const LOCAL_HOST_PATTERNS = [
  /(^|\.)localhost$/,
  /^(127|10)(\.\d+){3}$/,
  /^192\.168(\.\d+){2}$/,
  /^172\.(1[6-9]|2\d|3[01])(\.\d+){2}$/,
];

const isValidHost = host =>
  host.length <= MAX_HOST_LENGTH &&
  host.split('.').every(label => LABEL_PATTERN.test(label));

const isValidPort = port => port >= 1 && port <= MAX_PORT;

/** Reduces a typed host name or pasted URL to `host` or `host:port`. Returns null if invalid. */
export const parseHostName = input => {
  const [, host, port] =
    input.trim().toLowerCase().match(ADDRESS_PATTERN) ?? [];
  if (!host || !isValidHost(host)) {
    return null;
  }
  if (port === undefined) {
    return host;
  }
  return isValidPort(Number(port)) ? `${host}:${Number(port)}` : null;
};

/** HTTPS, except for loopback and private addresses in a development build. */
export const buildSiteUrl = (hostName, { isDevelopmentBuild }) => {
  const [host] = hostName.split(':');
  const isLocal = LOCAL_HOST_PATTERNS.some(pattern => pattern.test(host));
  return `${isDevelopmentBuild && isLocal ? 'http' : 'https'}://${hostName}`;
};
