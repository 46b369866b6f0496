import { once } from 'node:events';
import { createServer } from 'node:http';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const LOOPBACK_HOST = '127.0.0.1';

/** Mail to this address is refused with a 550, as for a mailbox that does not exist. */
export const REFUSED_ADDRESS = 'refused@example.com';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

interface MailCatcherOptions {
  smtpPort: number;
  httpPort: number;
  onMessage?: (message: MailMessage) => void;
}

function createSmtpServer(storeMessage: (message: MailMessage) => void): SMTPServer {
  return new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      callback(address === REFUSED_ADDRESS ? new Error('Mailbox unavailable') : null);
    },
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of session.envelope.rcptTo) {
          storeMessage({ to: address, subject, text });
        }
        callback();
      }, callback);
    },
  });
}

function createHttpServer(messages: readonly MailMessage[]) {
  return createServer((request, response) => {
    const url = new URL(request.url ?? '/', `http://${LOOPBACK_HOST}`);
    if (url.pathname !== '/messages') {
      response.writeHead(404).end();
      return;
    }
    const recipient = url.searchParams.get('to')?.toLowerCase();
    const matches = messages.filter(({ to }) => !recipient || to.toLowerCase() === recipient);
    response.writeHead(200, { 'Content-Type': 'application/json' }).end(JSON.stringify(matches));
  });
}

/** Accepts mail on `smtpPort` and lists it, newest first, at `GET /messages?to=` on `httpPort`. */
export async function startMailCatcher({ smtpPort, httpPort, onMessage }: MailCatcherOptions) {
  const messages: MailMessage[] = [];
  const smtpServer = createSmtpServer((message) => {
    messages.unshift(message);
    onMessage?.(message);
  });
  const httpServer = createHttpServer(messages);

  await once(smtpServer.listen(smtpPort, LOOPBACK_HOST), 'listening');
  await once(httpServer.listen(httpPort, LOOPBACK_HOST), 'listening');
  // A client that resets its connection emits this event, which would otherwise end the process.
  smtpServer.on('error', (error) => {
    console.error(`Mail catcher: ${error.message}`);
  });

  return {
    async stop(): Promise<void> {
      await httpServer[Symbol.asyncDispose]();
      await new Promise<void>((resolve) => {
        smtpServer.close(resolve);
      });
    },
  };
}

export function findSignInCode(message: MailMessage): string | undefined {
  return /\b\d{6}\b/.exec(message.text)?.[0];
}
