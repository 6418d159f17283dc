import {PLATFORMS} from '@replywren/contract';
import {
  isSignedByMeta,
  readSignedRequest,
} from '../../lib/Apis/webhookSignatures';
import {APPS, hubSignature, signedRequest} from './samples';

describe("a webhook's signature", () => {
  const body = Buffer.from('{"text":"\\u00e9"}');
  const good = hubSignature('facebook-secret', body);

  test.each(PLATFORMS)(
    'may be made with the secret for %s, if that is set',
    platform => {
      const header = hubSignature(APPS[platform].appSecret, body);

      expect(isSignedByMeta(body, header, APPS)).toBe(true);
      expect(isSignedByMeta(body, header, {...APPS, [platform]: null})).toBe(
        false,
      );
    },
  );

  test.each([
    ['absent', undefined],
    ['empty', 'sha256='],
    ['cut short', good.slice(0, -2)],
    ['followed by more', `${good}zz`],
    ['of another algorithm', good.replace('sha256', 'sha1')],
    ['made with another secret', hubSignature('a-guess', body)],
    ['made with no secret', hubSignature('', body)],
    [
      'of the same JSON in other bytes',
      hubSignature('facebook-secret', Buffer.from('{"text":"é"}')),
    ],
  ])('is refused when %s', (_name, header) => {
    expect(isSignedByMeta(body, header, APPS)).toBe(false);
  });
});

describe('a signed request', () => {
  const payload =
    '{"algorithm":"HMAC-SHA256","issued_at":1799344800,"user_id":28400000000000123}';
  const signed = (text: string) => signedRequest('facebook-secret', text);

  test.each(PLATFORMS)('belongs to %s when that secret signed it', platform => {
    expect(
      readSignedRequest(signedRequest(APPS[platform].appSecret, payload), APPS),
    ).toEqual({
      platform,
      userId: '28400000000000123',
      issuedAt: 1799344800000,
    });
  });

  test('may lack its time', () => {
    expect(
      readSignedRequest(
        signed('{"algorithm":"HMAC-SHA256","user_id":"7"}'),
        APPS,
      ),
    ).toMatchObject({
      userId: '7',
      issuedAt: null,
    });
  });

  test.each([
    ['absent', undefined],
    ['given twice', [signed(payload), signed(payload)]],
    ['unsigned', signed(payload).replace(/^.*\./, '.')],
    ['followed by a third part', `${signed(payload)}.more`],
    ['signed with another secret', signedRequest('a-guess', payload)],
    ['not JSON', signed('user_id=7')],
    ['about nobody', signed('{"algorithm":"HMAC-SHA256","user_id":""}')],
    ['of another algorithm', signed('{"algorithm":"none","user_id":"7"}')],
  ])('is refused when %s', (_name, value) => {
    expect(readSignedRequest(value, APPS)).toBeNull();
  });
});
