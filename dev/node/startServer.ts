import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export type ListenOptions = { port?: number; host?: string };

export type RunningServer = {
  /** The loopback origin, such as `http://127.0.0.1:8082`. */
  url: string;
  close(): Promise<void>;
};

/** Listens on a free loopback port unless `options` name another address. */
export async function startServer(
  handleRequest: RequestListener,
  { port = 0, host = '127.0.0.1' }: ListenOptions = {}
): Promise<RunningServer> {
  const server = createServer(handleRequest).listen(port, host);
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      if (!server.listening) return;
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
