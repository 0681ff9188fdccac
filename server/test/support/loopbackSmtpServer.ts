import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/**
 * Serves on 127.0.0.1 until the test ends, and accepts only the password "p@ss". Each entry of `failures` applies
 * to one of the first messages: `refuse` answers 451, and `stall` never answers.
 */
export async function startLoopbackSmtpServer(failures: ('refuse' | 'stall')[] = []) {
  const deliveries = [];
  let messageCount = 0;
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ username, password }, _session, callback) =>
      password === 'p@ss' ? callback(null, { user: username }) : callback(new Error('invalid password')),
    onRcptTo: ({ address }, _session, callback) =>
      callback(address.startsWith('unknown') ? new Error(`<${address}> has no mailbox`) : undefined),
    async onData(stream, { envelope }, callback) {
      const content = await text(stream);
      const failure = failures[messageCount++];
      if (failure === 'stall') return;
      if (failure === 'refuse')
        return callback(Object.assign(new Error('try again later'), { responseCode: 451 }));
      const recipients = envelope.rcptTo.map(({ address }) => address);
      deliveries.push({ sender: envelope.mailFrom.address, recipients, content });
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise<void>((resolve) => smtpServer.close(resolve)));
  const createUrl = (password = 'p%40ss') => `smtp://school:${password}@127.0.0.1:${listener.address().port}`;
  return { deliveries, createUrl };
}
