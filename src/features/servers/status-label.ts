import type { ConnectionStatus } from '../../connection/connection-status';

export const STATUS_LABELS: Record<ConnectionStatus['state'], string> = {
  idle: 'Not connected',
  connecting: 'Connecting…',
  local: 'Local',
  remote: 'Remote',
  cloud: 'Cloud',
  offline: 'Offline',
  authFailed: 'Session ended',
  signedOut: 'Signed out',
};
