// An office and its agents, acting on a server through HTTP alone. Server, sync and browser tests share it.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { STATUS_ORDER } from '@field-agent/domain';
import sharp from 'sharp';

export const OFFICE_API_KEY = 'a-key-that-is-only-for-these-tests-0123';
export const PASSWORD = 'sample-password-1';

export const SAMPLE_TASK = {
  kind: 'scheduled',
  merchantName: 'Sample Pharmacy',
  merchantPhone: '+493023125001',
  pickupAddress: '1 Sample Square, Berlin',
  pickupLat: 52.52,
  pickupLng: 13.4,
  customerName: 'Sample Customer',
  customerPhone: '+493023125002',
  customerAddress: '22 Example Street, Berlin',
  dropLat: 52.51,
  dropLng: 13.43,
  fee: '7.50',
  currency: 'EUR',
};

export function sampleImage({ width = 40, height = 30, background = 'teal' } = {}) {
  return sharp({ create: { width, height, channels: 3, background } });
}

export function fileForm(bytes, name = 'file.jpg') {
  const form = new FormData();
  form.append('file', new Blob([bytes]), name);
  return form;
}

/** With a `refreshToken` it renews an expired access token, as the app does. */
export function callerAt(url, token, refreshToken, otherHeaders = {}) {
  async function send(method, path, body) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const headers = {
      ...otherHeaders,
      ...(token && { authorization: `Bearer ${token}` }),
      ...(isJson && { 'content-type': 'application/json' }),
    };
    const response = await fetch(url + path, { method, headers, body: isJson ? JSON.stringify(body) : body });
    const renewal =
      response.status === 401 && refreshToken && (await callerAt(url).post('/auth/refresh', { refreshToken }));
    if (renewal?.status === 200 && (await response.clone().json()).code === 'unauthenticated') {
      token = renewal.body.accessToken;
      return send(method, path, body);
    }
    const repliedJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: repliedJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  return {
    send,
    get: (path) => send('GET', path),
    post: (path, body) => send('POST', path, body),
    put: (path, body) => send('PUT', path, body),
    patch: (path, body) => send('PATCH', path, body),
    delete: (path, body) => send('DELETE', path, body),
    /** Opens `/events`, and resolves once the server has admitted or closed it. */
    async listen() {
      const socket = new WebSocket(`${url.replace('http', 'ws')}/events`);
      const messages = [];
      socket.addEventListener('message', (event) => messages.push(JSON.parse(event.data)));
      const closed = new Promise((resolve) => socket.addEventListener('close', (event) => resolve(event.code)));
      await once(socket, 'open');
      socket.send(JSON.stringify({ token }));
      await Promise.race([once(socket, 'message'), closed]);
      return { socket, messages, closed };
    },
  };
}

/** The body of a reply that a test's set-up relies on. */
export async function succeeded(replying) {
  const { status, body } = await replying;
  assert.ok(status < 300, `${status} ${JSON.stringify(body)}`);
  return body;
}

export function agentAt(url, login) {
  const agent = {
    ...callerAt(url, login.accessToken, login.refreshToken),
    id: login.agent.id,
    email: login.agent.email,
    login,
    step: (task, status, rest = {}) => agent.post(`/tasks/${task.id}/status`, { status, ...rest }),
    async upload(bytes) {
      return (await succeeded(agent.post('/uploads', fileForm(bytes ?? (await sampleImage().jpeg().toBuffer()))))).key;
    },
    /** Takes each step from the task's present status up to `last`. */
    async workUntil(task, last) {
      let current = await succeeded(agent.get(`/tasks/${task.id}`));
      for (const status of STATUS_ORDER.slice(
        STATUS_ORDER.indexOf(current.status) + 1,
        STATUS_ORDER.indexOf(last) + 1,
      )) {
        const proof = status === 'successful' ? { photoKeys: [await agent.upload()] } : undefined;
        current = await succeeded(agent.step(task, status, { proof }));
      }
      return current;
    },
  };
  return agent;
}

export function fleetAt(url) {
  const office = callerAt(url, OFFICE_API_KEY);
  const stranger = callerAt(url);
  /** Somebody behind a reverse proxy on this machine, which names their address in a header. */
  const strangerFrom = (address) => callerAt(url, undefined, undefined, { 'x-forwarded-for': address });

  async function givenAgent({
    name = 'Sample Rider',
    approved = true,
    available = false,
    position,
    templateAnswers,
  } = {}) {
    const email = `rider-${randomUUID().slice(0, 8)}@example.com`;
    const agent = agentAt(
      url,
      await succeeded(stranger.post('/auth/signup', { name, email, password: PASSWORD, templateAnswers })),
    );
    if (approved) await succeeded(office.post(`/office/agents/${agent.id}/approve`));
    if (position) await succeeded(agent.put('/me/position', position));
    if (available) await succeeded(agent.patch('/me', { available }));
    return agent;
  }

  /** The task as the office sees it. With an `agent` it is theirs, and worked up to `status`. */
  async function givenTask({ agent, status, ...fields } = {}) {
    const task = await succeeded(office.post('/office/tasks', { ...SAMPLE_TASK, agentId: agent?.id, ...fields }));
    if (!status) return task;
    await agent.workUntil(task, status);
    return officeTask(task);
  }

  const officeTask = ({ id }) => succeeded(office.get(`/office/tasks/${id}`));

  return { url, office, stranger, strangerFrom, givenAgent, givenTask, officeTask };
}
