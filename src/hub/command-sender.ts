import type { HubSocket } from './socket';

/** A socket, or a connection that forwards to its open socket. */
export type CommandSender = Pick<HubSocket, 'sendCommand'>;
