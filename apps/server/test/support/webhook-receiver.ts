import { startStandIn } from './inbox.ts';

/** Another system's endpoint on loopback, with the setting that lets the server call it. */
export async function startWebhookReceiver() {
  const receiver = await startStandIn(({ headers }, body) => ({
    message: { headers, body: body.toString() },
    reply: { status: 204 },
  }));
  return { ...receiver, env: { ALLOWED_PRIVATE_HOSTS: new URL(receiver.url).host } };
}
