import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server on loopback that prints each message instead of delivering it. */
export async function startMockSmtpServer(port: number): Promise<void> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, callback) {
      text(stream).then((message) => {
        console.log(`The mock SMTP server received:\n${message}`);
        callback();
      }, callback);
    },
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
}
