import {classifyError} from '../../lib/Helpers/metaErrors';

const classify = (
  code: number | null,
  subcode: number | null,
  status: number,
) => classifyError({code, subcode, traceId: null}, status);

describe.each([200, 400, 403, 500])('under HTTP %d', status => {
  test.each([
    [190, null, 'dead_token'],
    [190, 458, 'dead_token'],
    [102, 463, 'dead_token'],
    [3, null, 'missing_permissions'],
    [10, null, 'missing_permissions'],
    [200, null, 'missing_permissions'],
    [299, null, 'missing_permissions'],
    [230, null, 'refused'],
    [200, 2018028, 'refused'],
    [200, 2534066, 'refused'],
    [100, 2534038, 'refused'],
    [100, 2534015, 'refused'],
    [200, 2534041, 'messages_off'],
    [100, 2534029, 'messages_off'],
    [10, 1893063, 'messages_off'],
    [10904, null, 'messages_off'],
    [551, null, 'blocked'],
    [200, 1545041, 'blocked'],
    [10, 2018108, 'blocked'],
    [100, 2534014, 'blocked'],
    [100, 2018001, 'blocked'],
    [100, 2534001, 'blocked'],
    [10903, null, 'blocked'],
    [10, 2534022, 'too_old'],
    [10, 2018278, 'too_old'],
    [10, 2018065, 'too_old'],
    [-1, 2534024, 'too_old'],
    [10901, null, 'too_old'],
    [-1, 2534023, 'already_replied'],
    [100, 2534023, 'already_replied'],
    [10900, null, 'already_replied'],
    [100, 2534025, 'invalid_comment'],
    [100, 33, 'invalid_comment'],
    [2, 1545133, 'button_refused'],
    [100, 2534037, 'other_app'],
    [10, 2018300, 'other_app'],
    [4, null, 'throttled'],
    [17, null, 'throttled'],
    [32, null, 'throttled'],
    [341, null, 'throttled'],
    [613, 2534040, 'throttled'],
    [80001, null, 'throttled'],
    [80002, null, 'throttled'],
    [80006, null, 'throttled'],
    [368, null, 'action_blocked'],
    [-1, null, 'unclear'],
    [1, 1357046, 'unclear'],
    [2, 99, 'unclear'],
  ])('code %d with subcode %p is %s', (code, subcode, fault) => {
    expect(classify(code, subcode, status)).toBe(fault);
  });
});

test.each([
  [100, 400, 'refused'],
  [9010, 400, 'refused'],
  [100, 500, 'unclear'],
  [null, 502, 'unclear'],
  [null, 404, 'unclear'],
  [null, 429, 'throttled'],
])('the unlisted code %p under HTTP %d is %s', (code, status, fault) => {
  expect(classify(code, null, status)).toBe(fault);
});
