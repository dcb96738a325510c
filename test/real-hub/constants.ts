import type { HubCredentials, HubRole } from '../support/hub-login';

/** Each run has its own network namespace, so fixed ports cannot collide. */
export const HUB_PORT = 8123;
export const HUB_URL = `http://127.0.0.1:${HUB_PORT}`;

/** The domain of the component in companion_test/. */
export const TEST_DOMAIN = 'companion_test';

export const HUB_CREDENTIALS: Record<HubRole, HubCredentials> = {
  admin: { username: 'admin', password: 'admin-password' },
  member: { username: 'member', password: 'member-password' },
};
