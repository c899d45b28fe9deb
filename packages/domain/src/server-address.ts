const JOIN_LINK = /^fieldagent:\/*join\/?\?(.*)$/i;

/** The server that a typed address, a link to one of its pages or a `fieldagent://join` link names. */
export function parseServerAddress(typed: string): string | undefined {
  const query = JOIN_LINK.exec(typed.trim())?.[1];
  const address = (query === undefined ? typed : (new URLSearchParams(query).get('server') ?? '')).trim();
  if (/\s/.test(address)) return undefined;
  try {
    const { protocol, host, username, password } = new URL(address.includes('://') ? address : `https://${address}`);
    // A name before an @ would dress one server up as another.
    return /^https?:$/.test(protocol) && !username && !password ? `${protocol}//${host.toLowerCase()}` : undefined;
  } catch {
    return undefined;
  }
}
