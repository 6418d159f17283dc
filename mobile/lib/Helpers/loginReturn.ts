import type {ConnectionError} from '@replywren/contract';
import type {LoginReturn} from '../../types/navigation';

const ERRORS: ConnectionError[] = [
  'access_denied',
  'expired',
  'missing_permissions',
  'no_pages',
];

// React Native's URL misreads a custom scheme, and the `#_=_` that Meta appends.
const queryValue = (link: string, name: string): string | undefined =>
  new RegExp(`[?&]${name}=([\\w.~-]+)`).exec(link)?.[1];

/** Null for a link that is not the end of a login. */
export const readLoginReturn = (link: string): LoginReturn | null => {
  const ticket = queryValue(link, 'ticket');
  if (ticket) {
    return {ticket};
  }
  const error = queryValue(link, 'error');
  return error
    ? {error: ERRORS.find(known => known === error) ?? 'platform_failed'}
    : null;
};
