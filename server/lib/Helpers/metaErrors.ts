import type {MetaError} from '@replywren/contract';
import type {Fault} from '../../types/platform';

const byNumber = (rows: [Fault, number[]][]): Map<number | null, Fault> =>
  new Map(
    rows.flatMap(([fault, numbers]) => numbers.map(number => [number, fault])),
  );

const SUBCODES = byNumber([
  // Not taking messages, no such person, or the thread is gone.
  ['blocked', [1545041, 2018108, 2534014, 2018001, 2534001]],
  ['already_replied', [2534023]],
  ['too_old', [2534024, 2534022, 2018278, 2018065]],
  // 33 is any object that is missing or unreadable.
  ['invalid_comment', [2534025, 33]],
  ['button_refused', [1545133]],
  // Turned off by the owner, or barred by Meta.
  ['messages_off', [2534041, 2534029, 1893063]],
  ['other_app', [2534037, 2018300]],
  // An unreviewed app, a restricted post, bad content: no reconnect cures these.
  ['refused', [2018028, 2534066, 2534038, 2534015]],
  // Meta documents this one as an error given after delivery.
  ['unclear', [1357046]],
]);

const CODES = byNumber([
  ['dead_token', [102, 190]],
  ['throttled', [4, 17, 32, 341, 613, 80001, 80002, 80006]],
  ['action_blocked', [368]],
  ['unclear', [-1, 1, 2]],
  ['blocked', [551, 10903]],
  ['already_replied', [10900]],
  ['too_old', [10901]],
  ['messages_off', [10904]],
  ['missing_permissions', [3, 10]],
  // Numbered among the permissions, but it is the commenter's consent that lacks.
  ['refused', [230]],
]);

const classifyUnlisted = (code: number | null, status: number): Fault => {
  if (code === null) {
    // Something in front of Graph answered, so Graph may have acted or not.
    return status === 429 ? 'throttled' : 'unclear';
  }
  if (code >= 200 && code <= 299) {
    return 'missing_permissions';
  }
  return status >= 500 ? 'unclear' : 'refused';
};

/**
 * By subcode, then code. Meta translates its wording and gives final refusals
 * under HTTP 500, so the status counts only when the numbers say nothing.
 */
export const classifyError = (
  {code, subcode}: MetaError,
  status: number,
): Fault =>
  SUBCODES.get(subcode) ?? CODES.get(code) ?? classifyUnlisted(code, status);
