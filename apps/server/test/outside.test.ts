import { expect, onTestFinished, test } from 'vitest';
import { addressFault, isPublicAddress, openOutside } from '../src/messages/channels/outside.ts';
import { startStandIn } from './support/inbox.ts';

async function givenLocalService() {
  const service = await startStandIn(({ url }) => ({ message: url, reply: { status: 200 } }));
  onTestFinished(() => service.stop());
  return { ...service, port: new URL(service.url).port };
}

function post(url, allowedHosts = []) {
  const outside = openOutside(allowedHosts);
  onTestFinished(() => outside.close());
  return outside.post(url, {}, '');
}

test('only addresses of the public internet count as public', () => {
  const others = `0.0.0.0 127.0.0.1 10.1.2.3 172.16.0.1 192.168.1.1 169.254.1.1 100.64.0.1 198.18.0.1 224.0.0.1
    255.255.255.255 :: ::1 fe80::1 fec0::1 fd00::1 ff02::1 ::ffff:10.0.0.1 ::7f00:1 64:ff9b::a00:1 2002:a00:1::1`;
  expect(others.split(/\s+/).filter(isPublicAddress)).toEqual([]);
  expect(['93.184.215.14', '172.32.0.1', '2606:2800::1'].every(isPublicAddress)).toBe(true);
});

test('an address is judged by where it leads, however it is spelt', () => {
  for (const host of ['127.1', '2130706433', '0x7f.0.0.1', '0177.0.0.1', '[::ffff:127.0.0.1]', '10.0.0.5:8081']) {
    expect(addressFault(`https://${host}/`, ['10.0.0.5:8080']), host).toContain('private network');
  }
  expect(addressFault('example.com/hook', [])).toBe('must start with https://');
  expect(addressFault('http://example.com/hook', [])).toContain('must start with https://');
  expect(addressFault('https://erp.lan@example.com/', ['erp.lan'])).toContain('user name');
  for (const url of [
    ' https://example.com/hook ',
    'http://ERP.lan:3000/',
    'http://10.0.0.5:8080/',
    'http://10.0.0.6/',
  ]) {
    expect(addressFault(url, ['erp.lan', '10.0.0.5:8080', '10.0.0.6:80']), url).toBeUndefined();
  }
});

test('a name that resolves to this machine is never connected to, unless the operator names it', async () => {
  const service = await givenLocalService();
  await expect(post(`https://localhost:${service.port}/`)).rejects.toThrow('localhost is on a private network');
  await expect(post(service.url)).rejects.toThrow('private network');
  expect(service.connections()).toBe(0);

  expect((await post(`http://localhost:${service.port}/`, ['localhost'])).status).toBe(200);
});

test('a redirect is not followed', async () => {
  const [first, second] = [await givenLocalService(), await givenLocalService()];
  first.answerNext({ status: 307, headers: { location: second.url } });
  expect((await post(first.url, ['127.0.0.1'])).status).toBe(307);
  expect(second.connections()).toBe(0);
});
