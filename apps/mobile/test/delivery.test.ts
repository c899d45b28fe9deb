import { act, screen, waitFor } from '@testing-library/react-native';
import { givenServer, logIn, press, takeStep } from './support/app';
import { compressor, device, setOnline } from './support/device';

test('a request is accepted, worked offline with a photo, and arrives on reconnecting', async () => {
  const server = await givenServer();
  await logIn(await server.givenAgent({ available: true }));
  const task = await server.givenTask({ kind: 'on_demand' });
  await takeStep('Accept');
  await screen.findByRole('button', { name: 'Start' });

  await act(() => setOnline(false));
  for (const label of ['Start', 'Arrived at merchant', 'Picked up', 'Delivered to customer', 'Add proof'])
    await takeStep(label);
  await press('Camera');
  await screen.findByRole('button', { name: 'Remove photo 1' });
  await takeStep('Complete');
  await screen.findByRole('button', { name: /Successful.*Pending sync/ });
  await act(() => setOnline(true));

  await waitFor(async () =>
    expect(await server.officeTask(task)).toMatchObject({
      status: 'successful',
      proof: { photoKeys: [expect.any(String)] },
    }),
  );
  expect(compressor.Image.compress).toHaveBeenCalledWith(
    expect.any(String),
    expect.objectContaining({ maxWidth: 1600, maxHeight: 1600 }),
  );
  expect(device.keychain.get('tokens')).toMatchObject({ keychainAccessible: 'after-first-unlock' });
});
