import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { generate } from 'selfsigned';
import { SMTPServer } from 'smtp-server';
import { createInbox } from './inbox.ts';

const LOGIN = { username: 'fleet@example.com', password: 'sample/smtp#password' };

/** A real SMTP server on loopback that wants a login. `tls` is 'starttls', 'implicit' or 'none'. */
export async function startMailServer({ tls = 'starttls' } = {}) {
  const inbox = createInbox();
  const refusals = [];
  const { private: key, cert } = await generate([{ name: 'commonName', value: 'localhost' }], {
    keyType: 'ec',
    algorithm: 'sha256',
  });
  const server = new SMTPServer({
    key,
    cert,
    secure: tls === 'implicit',
    disabledCommands: tls === 'none' ? ['STARTTLS'] : [],
    allowInsecureAuth: tls === 'none',
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth({ username, password }, _, done) {
      const isRight = username === LOGIN.username && password === LOGIN.password;
      done(isRight ? null : new Error('Wrong user or password'), { user: username });
    },
    onRcptTo({ address }, _, done) {
      const responseCode = refusals.shift();
      done(responseCode && Object.assign(new Error(`No mail for <${address}>`), { responseCode }));
    },
    onData(stream, { envelope, secure }, done) {
      void simpleParser(stream).then(({ from, subject, text }) => {
        inbox.add({
          to: envelope.rcptTo.map(({ address }) => address).join(),
          from: from.value[0].address,
          subject,
          text,
          secure,
        });
        setImmediate(done);
      });
    },
  });
  // A client that is killed resets its connection.
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const login = `${encodeURIComponent(LOGIN.username)}:${encodeURIComponent(LOGIN.password)}`;
  return {
    env: {
      SMTP_URL: `${tls === 'implicit' ? 'smtps' : 'smtp'}://${login}@127.0.0.1:${server.server.address().port}`,
      MAIL_FROM: 'Sample Couriers <dispatch@example.com>',
    },
    mails: inbox.received,
    next: inbox.next,
    refuseNext: (responseCode) => void refusals.push(responseCode),
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
