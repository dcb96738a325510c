export const LINK_PREFIX = 'hearth://';
/** No screen has this route, so the router shows its not-found screen. */
export const UNKNOWN_LINK_ROUTE = '/unknown-link';

const MAX_PARAMETER_LENGTH = 1_000;
const LINK_PATTERN = /^hearth:\/*([^?#]*)(?:\?([^#]*))?/i;
/** The development client's launcher has already acted on this URL when JavaScript sees it. */
const DEVELOPMENT_CLIENT_PATTERN = /^[\w+.-]+:\/\/expo-development-client\b/;

/** The routes that other apps and web pages may open, with the query parameters that each keeps. */
const ALLOWED_ROUTES: { pattern: RegExp; parameterNames?: string[] }[] = [
  { pattern: /^(|search|favourites|automations|devices|inbox|alerts|sensors)$/ },
  { pattern: /^(settings|servers|surfaces|privacy|widgets|tags)$/ },
  { pattern: /^assist$/, parameterNames: ['text'] },
  { pattern: /^entity\/\w+\.\w+$/, parameterNames: ['serverId'] },
  { pattern: /^widgets\/new$/, parameterNames: ['kind', 'appWidgetId'] },
  { pattern: /^(tag|confirm|confirm\/shortcut)\/[\w-]{1,64}$/ },
];

function filterQuery(query: string, parameterNames: string[]): string {
  const parameters = new URLSearchParams(query);
  const keptParameters = new URLSearchParams();
  for (const name of parameterNames) {
    const value = parameters.get(name);
    if (value) keptParameters.set(name, value.slice(0, MAX_PARAMETER_LENGTH));
  }
  return keptParameters.toString().replaceAll('+', '%20');
}

/** Maps a URL from outside the app to a route. Every route only navigates: none calls a service without a tap. */
export function resolveLink(url: string): string {
  if (DEVELOPMENT_CLIENT_PATTERN.test(url)) return '/';
  const [link, rawPath = '', query = ''] = LINK_PATTERN.exec(url.trim()) ?? [];
  const path = rawPath.replace(/\/$/, '');
  const route = link && ALLOWED_ROUTES.find(({ pattern }) => pattern.test(path));
  if (!route) return UNKNOWN_LINK_ROUTE;
  const keptQuery = filterQuery(query, route.parameterNames ?? []);
  return keptQuery ? `/${path}?${keptQuery}` : `/${path}`;
}

/** An explicit intent can carry a path without a scheme, so that is filtered too. */
export function redirectSystemPath({ path }: { path: string }): string {
  return resolveLink(path.startsWith('/') ? LINK_PREFIX + path : path);
}

export function getConfirmationRoute(confirmationId: string): string {
  return `/confirm/${confirmationId}`;
}

export function getShortcutRoute(bindingId: string): string {
  return `/confirm/shortcut/${bindingId}`;
}

export function getEntityRoute({ serverId, entityId }: { serverId: string; entityId: string }): string {
  return `/entity/${entityId}?serverId=${serverId}`;
}

export function getTagRoute(tagId: string): string {
  return `/tag/${encodeURIComponent(tagId)}`;
}
