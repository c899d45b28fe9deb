import { expect, test } from 'vitest';
import { sampleImage, succeeded } from './support/fleet.ts';
import { givenServer } from './support/server.ts';

async function givenTemplate(requires, fields = {}) {
  const server = await givenServer();
  const setRules = (rules) =>
    succeeded(
      server.office.patch('/office/settings', {
        taskTemplates: [{ id: 'strict', name: 'Strict', serviceVisit: false, requires: rules }],
      }),
    );
  await setRules(requires);
  const agent = await server.givenAgent();
  const task = await server.givenTask({ agent, templateId: 'strict', status: 'accepted', ...fields });
  const { url } = await succeeded(server.office.get(`/office/tasks/${task.id}/tracking-link`));
  const shownPin = async () => (await server.stranger.get(`/tracking/${url.split('/').at(-1)}`)).body.pin;
  return { ...server, agent, task, setRules, shownPin, photoKeys: [await agent.upload()] };
}

const wrongPins = (pin) => [1, 2, 3, 4, 5, 6, 7].map((by) => `${(Number(pin[0]) + by) % 10}${pin.slice(1)}`);

test('a task keeps the requirements that it was accepted with, and each missing part is named', async () => {
  const fields = ['text', 'number', 'phone', 'dropdown', 'photo'].map((type) => ({
    key: type,
    label: type,
    type,
    required: true,
    options: ['Porch'],
  }));
  const { office, agent, task, setRules, officeTask, photoKeys } = await givenTemplate({
    signature: true,
    recipientName: true,
    fields,
  });
  await setRules({ pin: true });
  await succeeded(office.patch(`/office/tasks/${task.id}`, { templateId: null }));
  await agent.workUntil(task, 'delivered');

  const refused = await agent.step(task, 'successful', {
    proof: { photoKeys, answers: { number: 'many', phone: '1', dropdown: 'Roof' } },
  });
  expect(refused.body.detail).toBe(
    'proof.recipientName is required; proof.signatureKey is required; proof.answers.text is required; proof.answers.number is not a number; ' +
      'proof.answers.phone is not a phone; proof.answers.dropdown is not an option; proof.answers.photo is required',
  );
  const photo = await agent.upload(await sampleImage({ background: 'red' }).jpeg().toBuffer());
  const answers = { text: 'Fine', number: '12', phone: '+493023125003', dropdown: 'Porch' };
  const proof = { signatureKey: photoKeys[0], recipientName: 'Sample Neighbour', answers, answerPhotos: { photo } };
  await succeeded(agent.step(task, 'successful', { proof }));
  expect(await officeTask(task)).toMatchObject({ proof, lateEvidence: [] });

  await succeeded(office.post('/office/erasures', { taskIds: [task.id] }));
  expect(JSON.stringify([await officeTask(task), await agent.get('/sync')])).not.toMatch(/Neighbour|Fine/);
  expect((await office.get(`/uploads/${photo}`)).status).toBe(404);
});

test('each listed parcel is scanned at both ends, and unlisted ones are those scanned at the pickup', async () => {
  const { office, agent, task, givenTask } = await givenTemplate(
    { scan: true },
    { barcodes: ['ab-1', '012345678905'] },
  );
  const unlisted = await givenTask({ agent, templateId: 'strict', status: 'arrived_merchant' });
  await agent.workUntil(task, 'arrived_merchant');
  const scan = async (which, status, ...barcodes) => (await agent.step(which, status, { barcodes })).body.code ?? 'ok';

  expect((await office.patch(`/office/tasks/${task.id}`, { barcodes: ['other'] })).status).toBe(422);
  expect(await scan(task, 'picked_up', 'AB-1')).toBe('scan_required');
  expect(await scan(task, 'picked_up', 'AB-1', '0012345678905')).toBe('ok');
  expect(await scan(task, 'delivered')).toBe('scan_required');
  expect(await scan(unlisted, 'picked_up')).toBe('scan_required');
  expect(await scan(unlisted, 'picked_up', 'X', 'Y')).toBe('ok');
  expect(await scan(unlisted, 'delivered', 'X')).toBe('scan_required');
  expect(await scan(unlisted, 'delivered', 'Y', 'X')).toBe('ok');
});

test('a completion with a wrong PIN is late evidence, the right one settles it, and no reply holds either', async () => {
  const { agent, task, shownPin, officeTask, photoKeys } = await givenTemplate({ pin: true });
  const pin = await shownPin();
  await agent.workUntil(task, 'delivered');

  const refused = await agent.step(task, 'successful', { proof: { photoKeys, pin: wrongPins(pin)[0] } });
  expect(await officeTask(task)).toMatchObject({
    status: 'delivered',
    lateEvidence: [{ cause: 'wrong_pin', proof: { photoKeys }, resolution: null }],
  });
  const before = await agent.get('/sync');
  const checked = await succeeded(agent.post(`/tasks/${task.id}/pin`, { pin }));
  await succeeded(agent.step(task, 'successful', { proof: { photoKeys } }));

  expect(await officeTask(task)).toMatchObject({ pinConfirmed: true, lateEvidence: [{ resolution: 'paid' }] });
  const seen = JSON.stringify([refused, before, checked, await agent.get('/sync'), await officeTask(task)]);
  expect(seen).not.toMatch(/"\d{4}"/);
  expect(await shownPin()).toBeUndefined();
});

test('checks and completions share five wrong PINs, also when they come at once, and then only dispatch can close', async () => {
  const { office, agent, task, shownPin, photoKeys } = await givenTemplate({ pin: true });
  const pin = await shownPin();
  const [first, ...others] = wrongPins(pin);
  await agent.workUntil(task, 'delivered');
  const check = async (guess) => (await agent.post(`/tasks/${task.id}/pin`, { pin: guess })).body;

  await agent.step(task, 'successful', { proof: { photoKeys, pin: first } });
  expect((await check(first)).detail).toContain('Tries left: 4');
  const answers = await Promise.all(others.map(check));

  expect(answers.filter(({ code }) => code === 'wrong_pin')).toHaveLength(3);
  expect((await check(pin)).code).toBe('pin_locked');
  expect((await agent.step(task, 'successful', { proof: { photoKeys, pin } })).body.code).toBe('pin_locked');
  await succeeded(office.post(`/office/tasks/${task.id}/close`, { status: 'successful', reason: 'Customer called' }));
});

test('a business that uses none of this sends its phones nothing about it', async () => {
  const { agent } = await givenTemplate({ pin: false, fields: [] });
  expect(JSON.stringify((await agent.get('/sync')).body)).not.toMatch(
    /cash|"chat"|"chatEnabled":true|barcode|requires|team|"pin/i,
  );
});
