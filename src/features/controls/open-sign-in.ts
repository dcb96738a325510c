import { router } from 'expo-router';

export function openSignIn(serverId: string): void {
  router.push({ pathname: '/servers/sign-in', params: { serverId } });
}
