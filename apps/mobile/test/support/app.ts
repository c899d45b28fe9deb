import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { PASSWORD } from '../../../server/test/support/fleet.ts';
import '../../index';
import { device } from './device';

export async function openApp(initialUrl = '/') {
  // The router's helper turns fake timers on. The disk stays shut until they are off, or the app's first timers are lost.
  const { promise, resolve } = Promise.withResolvers();
  device.diskReady = promise;
  await renderRouter('./app', { initialUrl });
  jest.useRealTimers();
  await act(async () => resolve());
}

// A search by role is slow, and at the default pace it would leave the app no time to run.
const UNHURRIED = { interval: 200 };

export const findButton = (name) => screen.findByRole('button', { name, disabled: false }, UNHURRIED);

export async function press(name) {
  await fireEvent.press(await findButton(name));
}

let secondsSkipped = 0;

/** Skips the time in which the app ignores a second tap. */
export async function takeStep(name) {
  const target = await findButton(name);
  const tapTime = performance.now() + ++secondsSkipped * 1000;
  // Not a spy: this is the preset's own mock, which restoring would leave with no time, and React spinning.
  const { now } = performance;
  performance.now = () => tapTime;
  await fireEvent.press(target);
  performance.now = now;
}

/** What is on the phone's disk stays, and so do the system's services. */
export const killApp = () => screen.unmount();

export async function fillIn(values) {
  for (const [label, text] of Object.entries(values))
    await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function logIn(agent) {
  await openApp('/log-in');
  await fillIn({ 'Email or mobile number': agent.email, Password: PASSWORD });
  await press('Log in');
  await screen.findByLabelText('Available');
}

export async function openMenuItem(name) {
  await press('Menu');
  await press(name);
}

export async function sign() {
  const pad = await screen.findByLabelText('Signature pad');
  for (const [event, locationX] of [
    ['responderGrant', 10],
    ['responderMove', 90],
    ['responderRelease', 90],
  ])
    await fireEvent(pad, event, { nativeEvent: { locationX, locationY: 40 } });
}
