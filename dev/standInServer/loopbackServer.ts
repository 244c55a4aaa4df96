import {once} from 'node:events';
import {createServer, type RequestListener} from 'node:http';
import type {AddressInfo} from 'node:net';

export interface LoopbackServer {
  origin: string;
  /** Also ends the requests that are still unanswered. */
  close(): Promise<void>;
}

/** Port 0 selects a free port. */
export const startLoopbackServer = async (
  handleRequest: RequestListener,
  port = 0,
): Promise<LoopbackServer> => {
  const server = createServer(handleRequest).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: async () => {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
};
