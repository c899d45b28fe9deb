import type { BodyOf, PushData } from '@field-agent/contract';
import type { Phone } from '@field-agent/sync';
import { router } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { useInForeground } from '../../device/foreground';
import { preferences } from '../../device/preferences';
import { notificationPermission, push } from '../../device/push';
import { useReading } from '../../device/reading';
import { usePhone, useView } from '../../phone/context';
import { openRequests } from '../requests/open-requests';

/** The id of the login that this phone's push token was made for. */
const TOKEN_OWNER = 'push-token-owner';

type Token = BodyOf<'PUT /me/push-token'>;

/** The result brings the token in line with the login. It is safe to call at any time, and repeats what failed. */
function createRegistrar(phone: Phone): (renewed?: Token) => void {
  let registered: { loginId: string; token: string } | undefined;
  let working = Promise.resolve();

  async function dropOthersToken(loginId: string | undefined): Promise<void> {
    const owner = preferences.get(TOKEN_OWNER);
    if (!owner || owner === loginId) return;
    await push.forget();
    preferences.remove(TOKEN_OWNER);
  }

  async function register(renewed: Token | undefined): Promise<void> {
    const login = phone.view.login();
    await dropOthersToken(login?.id).catch(console.warn);
    if (login?.state !== 'active' || notificationPermission.get() !== 'granted') return;
    if (registered?.loginId === login.id && (!renewed || renewed.token === registered.token)) return;

    const body = renewed ?? (await push.getToken(phone.call));
    preferences.set(TOKEN_OWNER, login.id);
    if (phone.view.login()?.id !== login.id) return;
    const result = await phone.call('PUT /me/push-token', { body });
    registered = result.kind === 'ok' ? { loginId: login.id, token: body.token } : undefined;
  }

  return (renewed) => {
    working = working.then(() => register(renewed)).catch(console.warn);
  };
}

async function openTapped({ view, sync }: Phone, { kind, agentId, taskId }: PushData): Promise<void> {
  if (agentId !== view.agent()?.id) return;
  const syncing = sync();
  if (kind === 'chat') router.navigate('/chat');
  if (!taskId) return;
  if (kind === 'request') await syncing;
  // A request's sheet opens by itself. The task's screen says so if the request has expired.
  if (!openRequests(view).some(({ id }) => id === taskId)) router.navigate(`/task/${encodeURIComponent(taskId)}`);
}

export function usePush(): void {
  const phone = usePhone();
  const login = useView((view) => view.login());
  const reachable = useView((view) => view.isReachable());
  const permission = useReading(notificationPermission);
  const inForeground = useInForeground();
  const register = useMemo(() => createRegistrar(phone), [phone]);

  useEffect(() => register(), [register, login, permission, reachable, inForeground]);
  useEffect(() => push.onNewToken(register), [register]);
  useEffect(() => push.onArrival(() => void phone.sync()), [phone]);
  useEffect(() => push.onTap((data) => void openTapped(phone, data)), [phone]);
}
