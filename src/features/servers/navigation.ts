import { router } from 'expo-router';

/** Makes `path` the only screen, so that Back does not return into a finished flow. */
export function resetNavigation(path: '/' | '/servers'): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace(path);
}
