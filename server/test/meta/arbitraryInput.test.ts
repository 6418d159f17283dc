import fc from 'fast-check';
import * as z from 'zod/mini';
import {readWebhook} from '../../lib/Apis/webhookPayloads';
import {
  isSignedByMeta,
  readSignedRequest,
} from '../../lib/Apis/webhookSignatures';
import {
  APPS,
  entry,
  feedComment,
  fromPerson,
  hubSignature,
  instagramComment,
  NOW,
  read,
  signedRequest,
  webhook,
} from './samples';

const RUNS = {seed: 20270107, numRuns: 1000};

const id = z.string().check(z.minLength(1));
const createdAt = z.int().check(z.nonnegative(), z.lte(NOW));
const maybeText = z.nullable(z.string());

/** What intake relies on, and stores in strict columns. */
const usableUpdates = z.array(
  z.intersection(
    z.object({platform: z.enum(['instagram', 'facebook']), externalId: id}),
    z.union([
      z.object({
        comment: z.object({
          id,
          postId: id,
          adCopyId: z.nullable(id),
          parentId: z.nullable(id),
          authorId: z.string(),
          authorHandle: z.string(),
          isOwn: z.boolean(),
          text: z.string(),
          createdAt,
        }),
      }),
      z.object({tap: z.object({personId: id, payload: maybeText, createdAt})}),
      z.object({
        echo: z.object({id, personId: id, text: maybeText, createdAt}),
      }),
    ]),
  ),
);

const junk = fc.oneof(
  fc.jsonValue({stringUnit: 'binary'}),
  fc.constant(undefined),
);

/** The sample, with any of its parts at any depth lost or replaced. */
const damaged = (sample: unknown): fc.Arbitrary<unknown> => {
  let whole: fc.Arbitrary<unknown> = fc.constant(sample);
  if (Array.isArray(sample)) {
    whole = fc.tuple(...sample.map(damaged));
  } else if (typeof sample === 'object') {
    const parts = Object.entries(sample!).map(([key, part]) => [
      key,
      damaged(part),
    ]);
    whole = fc.record(Object.fromEntries(parts));
  }
  return fc.oneof({arbitrary: whole, weight: 11}, {arbitrary: junk, weight: 1});
};

describe('the webhook reader', () => {
  test('finds nothing in arbitrary bytes', () => {
    fc.assert(
      fc.property(fc.uint8Array(), bytes => {
        expect(readWebhook(Buffer.from(bytes), NOW) ?? []).toEqual([]);
      }),
      RUNS,
    );
  });

  test.each([
    [
      'Instagram comment',
      webhook('instagram', {changes: [instagramComment({parent_id: '5'})]}),
    ],
    ['Page comment', webhook('page', {changes: [feedComment()]})],
    [
      'tap',
      webhook('instagram', {
        messaging: [fromPerson({postback: {payload: 'follow:1'}})],
      }),
    ],
    [
      'echo',
      webhook('page', {
        messaging: [
          fromPerson({message: {mid: 'm1', text: 'hi', is_echo: true}}),
        ],
      }),
    ],
  ])('makes a usable update or none of a damaged %s', (_name, sample) => {
    let survivors = 0;
    fc.assert(
      fc.property(damaged(sample), content => {
        survivors += usableUpdates.parse(read([content])).length;
      }),
      RUNS,
    );
    expect(survivors).toBeGreaterThan(RUNS.numRuns / 10);
  });

  test('keeps a comment and its exact text, whatever stands around it', () => {
    fc.assert(
      fc.property(fc.array(junk), fc.string({unit: 'binary'}), (odd, text) => {
        const changes = [...odd, instagramComment({text}), ...odd];
        const entries = [...odd, entry({changes, messaging: odd}), ...odd];

        expect(read({object: 'instagram', entry: entries})).toMatchObject([
          {comment: {text}},
        ]);
      }),
      RUNS,
    );
  });
});

describe('the signature check', () => {
  const body = fc.uint8Array().map(bytes => Buffer.from(bytes));

  test('refuses an arbitrary header', () => {
    const header = fc.oneof(
      fc.string({unit: 'binary'}),
      fc.stringMatching(/^sha256=[0-9a-f]{63,65}$/),
    );
    fc.assert(
      fc.property(body, header, (bytes, text) => {
        expect(isSignedByMeta(bytes, text, APPS)).toBe(false);
      }),
      RUNS,
    );
  });

  test('accepts a signature for its own body alone', () => {
    fc.assert(
      fc.property(body, body, (signed, other) => {
        const header = hubSignature('instagram-secret', signed);

        expect(isSignedByMeta(signed, header, APPS)).toBe(true);
        expect(isSignedByMeta(other, header, APPS)).toBe(other.equals(signed));
      }),
      RUNS,
    );
  });
});

describe('the signed-request reader', () => {
  const content = {
    algorithm: 'HMAC-SHA256',
    issued_at: 1799344800,
    user_id: '7',
  };

  test('refuses arbitrary values', () => {
    const lookalike = fc.stringMatching(/^[\w-]{42,44}\.[\w-]{1,80}$/);
    fc.assert(
      fc.property(fc.oneof(fc.anything(), lookalike), value => {
        expect(readSignedRequest(value, APPS)).toBeNull();
      }),
      RUNS,
    );
  });

  test('refuses a real one with anything put into it', () => {
    const real = signedRequest('facebook-secret', JSON.stringify(content));
    fc.assert(
      fc.property(
        fc.nat(real.length),
        fc.stringMatching(/^[^=]+$/),
        (at, extra) => {
          expect(
            readSignedRequest(real.slice(0, at) + extra + real.slice(at), APPS),
          ).toBeNull();
        },
      ),
      RUNS,
    );
  });

  test('names someone or refuses, whatever Meta signed', () => {
    const usable = z.nullable(
      z.object({userId: id, issuedAt: z.nullable(z.number())}),
    );
    fc.assert(
      fc.property(damaged(content), payload => {
        const signed = signedRequest(
          'facebook-secret',
          JSON.stringify(payload) ?? '',
        );

        expect(
          usable.safeParse(readSignedRequest(signed, APPS)).error,
        ).toBeUndefined();
      }),
      RUNS,
    );
  });
});
