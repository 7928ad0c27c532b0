import getPort from 'get-port';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { ManagedProcess } from '../../dev/stack/ManagedProcess';
import { getInboxCommand, getMailEnvironment } from '../../dev/stack/serverProcesses';
import { TestServer } from '../../dev/stack/TestServer';
import { waitUntil } from '../../dev/stack/waitUntil';
import { SERVER_START_TIMEOUT_MS, test as base } from './fixtures';

interface Inbox {
  port: number;
  /** Waits for the first email to `address`, and returns a URL that shows it. */
  waitForEmail: (address: string) => Promise<string>;
}

/** The usual fixtures, with a server that sends its mail to `inbox`. */
export const test = base.extend<object, { inbox: Inbox }>({
  inbox: [
    async ({}, provide) => {
      const port = await getPort();
      const directory = await mkdtemp(path.join(tmpdir(), 'packreel-inbox-'));
      const smtpServer = new ManagedProcess({
        command: getInboxCommand(port, directory),
        logPath: path.join(directory, 'smtp.log'),
      }).start();
      await provide({
        port,
        async waitForEmail(address) {
          const filePath = path.join(directory, address, '1.html');
          await waitUntil(`${address} has an email`, async () => existsSync(filePath));
          return pathToFileURL(filePath).href;
        },
      });
      await smtpServer.stop();
      await rm(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],

  server: [
    async ({ inbox }, provide) => {
      const server = await TestServer.start({ environment: getMailEnvironment(inbox.port) });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: SERVER_START_TIMEOUT_MS },
  ],
});
