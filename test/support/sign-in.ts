import { runLoginFlow } from '../../dev/preview/login-flow';
import { findSavedHub } from '../../src/features/servers/find-hub';
import { completeSignIn } from '../../src/features/servers/sign-in';
import { signInAgain } from '../../src/features/servers/sign-in-again';
import { createAuthorization } from '../../src/hub/authorization';
import type { HubCredentials } from './hub-login';
import type { TestPhone } from './test-phone';

/** Signs in to the selected server again, without the screens. */
export async function signInAs({ runtime, platform, serverId }: TestPhone, login: HubCredentials): Promise<void> {
  const target = await findSavedHub(runtime, serverId);
  const authorization = await createAuthorization(platform, target.address);
  const redirectUrl = await runLoginFlow(platform.transport.fetch, authorization.authorizeUrl, login);
  await signInAgain(runtime, serverId, await completeSignIn(runtime, target, authorization, redirectUrl ?? ''), target);
}
