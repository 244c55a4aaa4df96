import {startLoopbackServer, type LoopbackServer} from './loopbackServer';
import type {StandInRequest} from './route';
import {createStandInHandler} from './standInHandler';

export interface StandInServer extends LoopbackServer {
  requests: StandInRequest[];
}

/** Serves the sample posts in X's formats on loopback. */
export const startStandInServer = async ({
  port,
}: {port?: number} = {}): Promise<StandInServer> => {
  const {requests, handleRequest} = createStandInHandler();
  return {requests, ...(await startLoopbackServer(handleRequest, port))};
};
