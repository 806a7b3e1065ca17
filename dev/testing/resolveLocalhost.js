import dns from 'node:dns';

const IS_PATCHED = Symbol.for('walkdown.resolveLocalhost');

/** Resolves every `*.localhost` name to loopback, as browsers do and glibc does not. */
export const resolveLocalhostSubdomains = () => {
  const { lookup } = dns;
  if (lookup[IS_PATCHED]) {
    return;
  }
  dns.lookup = (hostName, ...otherArguments) =>
    lookup(
      hostName.endsWith('.localhost') ? '127.0.0.1' : hostName,
      ...otherArguments,
    );
  dns.lookup[IS_PATCHED] = true;
};
