import { AUTH_REDIRECT_URI } from '@/constants/links';

/** The redirect that ends a platform sign-in is for the waiting request, not for the router. */
export function redirectSystemPath(link: { path: string; initial: boolean }): string | null {
  if (!link.path.startsWith(AUTH_REDIRECT_URI)) return link.path;
  return link.initial ? '/' : null;
}
