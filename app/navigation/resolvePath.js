import { getStateFromPath } from '@react-navigation/native';

// Without percent escapes, a path parameter cannot smuggle a slash into a document id.
const SAFE_PATH_PATTERN = /^[\w/-]*(\?[\w=&,-]*)?$/;

/** Returns `{ route, params }` for the one of `routes` that `path` opens, or null. */
export function resolvePath(routes, path) {
  if (!SAFE_PATH_PATTERN.test(path)) {
    return null;
  }
  const linkableRoutes = routes.filter((route) => route.path);
  const screens = Object.fromEntries(linkableRoutes.map((route) => [route.name, route.path]));
  const match = getStateFromPath(path, { screens })?.routes[0];
  const route = linkableRoutes.find((candidate) => candidate.name === match?.name);
  return route ? { route, params: match.params } : null;
}
