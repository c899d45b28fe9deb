import { join } from 'node:path';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { fleetAt, OFFICE_API_KEY, PASSWORD } from '../../../server/test/support/fleet.ts';
import { runCommand } from '../../../server/test/support/process.ts';
import '../../index';
import { device, serverAddress } from './device';

let command;
afterEach(() => command?.stop('SIGKILL'));

export async function givenServer() {
  command = runCommand({ DATA_DIR: join(device.folder, 'server'), PORT: '0', OFFICE_API_KEY });
  const { url } = await command.serving();
  serverAddress.builtInServer = url;
  return fleetAt(url);
}

export async function openApp(initialUrl = '/') {
  await renderRouter('./app', { initialUrl });
  // The router's helper turns fake timers on, and the real server does not follow them.
  jest.useRealTimers();
}

export async function press(name) {
  await fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

let secondsSkipped = 0;

/** Skips the time in which the app ignores a second tap. */
export async function takeStep(name) {
  const target = await screen.findByRole('button', { name, disabled: false });
  const tapTime = performance.now() + ++secondsSkipped * 1000;
  const later = jest.spyOn(performance, 'now').mockReturnValue(tapTime);
  await fireEvent.press(target);
  later.mockRestore();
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
  await screen.findByRole('switch', { name: 'Available' });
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
