import type { Server } from '../../connection/server';
import type { Core } from '../../runtime/core';
import { addServer, type SignIn } from './add-server';

export interface ServerService {
  addServer(signIn: SignIn, deviceName: string): Promise<Server>;
}

export function createServerService(core: Core): ServerService {
  return { addServer: (signIn, deviceName) => addServer(core, signIn, deviceName) };
}
