import { expect } from '@playwright/test';
import { PASSWORD, sampleImage } from '../../apps/server/test/support/fleet.ts';

export const button = (page, name) => page.getByRole('button', { name, exact: true });

export const heading = (page, name) => page.getByRole('heading', { name, exact: true });
export const radio = (page, name) => page.getByRole('radio', { name, exact: true });
export const taskRow = (page, task) => page.getByRole('button', { name: task.serviceCode });
/** Screens that another covers keep their text in the page. */
export const shown = (page, text) => page.getByText(text).filter({ visible: true });

export async function logIn(phone, server, agent) {
  await phone.goto(`${server.url}/app/log-in`);
  await phone.getByLabel('Email or mobile number').fill(agent.email);
  await phone.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await button(phone, 'Log in').click();
  await expect(phone.getByRole('heading', { name: 'Tasks' })).toBeVisible();
}

/** Waits out the time in which the app ignores a second tap. */
export async function takeStep(phone, label) {
  await button(phone, label).waitFor();
  await phone.waitForTimeout(720);
  await button(phone, label).click();
}

export async function samplePhoto() {
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await sampleImage().jpeg().toBuffer() };
}

export async function addPhoto(phone, file, from = 'Gallery') {
  const choosing = phone.waitForEvent('filechooser');
  await button(phone, from).click();
  await (await choosing).setFiles(file);
}

export async function sign(phone) {
  const pad = phone.getByLabel('Signature pad');
  await pad.hover({ position: { x: 40, y: 110 } });
  const { x, y } = await pad.boundingBox();
  await phone.mouse.down();
  for (const [right, down] of [
    [80, 40],
    [110, 130],
    [160, 60],
    [230, 100],
  ])
    await phone.mouse.move(x + right, y + down, { steps: 3 });
  await phone.mouse.up();
}

export async function openMenuItem(phone, name) {
  await button(phone, 'Menu').click();
  await button(phone, name).click();
}

export async function openTask(phone, task) {
  await taskRow(phone, task).click();
  await expect(heading(phone, task.serviceCode)).toBeVisible();
}

export async function signOut(phone) {
  await openMenuItem(phone, 'Sign out');
  await button(phone.getByRole('dialog', { name: 'Sign out?' }), 'Sign out').click();
  await expect(heading(phone, 'Welcome')).toBeVisible();
}

/** Fills fields by their labels. */
export async function fillIn(phone, values) {
  for (const [name, value] of Object.entries(values))
    await phone.getByRole('textbox', { name, exact: true }).fill(value);
}

/** Stands in for the phone's other apps, and gathers the links that are handed to them. Call it before the app loads. */
export async function catchLinks(phone) {
  const links = [];
  await phone.exposeFunction('handOver', (link) => links.push(link));
  await phone.addInitScript(() => (window.open = (link) => window.handOver(link)));
  return links;
}
