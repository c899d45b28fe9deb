export type Reach = 'https' | 'only_this_computer' | 'plain_http' | 'address_not_set';

/** Whether phones can use the address that the server gives them, judged from a console opened at `consoleUrl`. */
export function reachOf(publicUrl: string, consoleUrl: string): Reach {
  const reach = judge(new URL(publicUrl));
  return reach !== 'https' && judge(new URL(consoleUrl)) === 'https' ? 'address_not_set' : reach;
}

function judge({ hostname, protocol }: URL): Reach {
  if (/^((.+\.)?localhost|127(\.\d+){3}|0\.0\.0\.0|\[::1?\])$/.test(hostname)) return 'only_this_computer';
  return protocol === 'https:' ? 'https' : 'plain_http';
}
