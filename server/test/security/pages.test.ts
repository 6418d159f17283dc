import {LEGAL_PATHS} from '@replywren/contract';
import {startRig} from '../support';

test.each(Object.values(LEGAL_PATHS))(
  '%s is open to anyone, and names the operator as text',
  async path => {
    const settings = {
      OPERATOR_NAME: 'Fern & <b>Clay',
      SUPPORT_EMAIL: 'help@shop.example',
    };
    const rig = await startRig({settings});

    const {status, headers, text} = await rig.api.get(path);

    expect(status).toBe(200);
    expect(headers['content-type']).toBe('text/html; charset=utf-8');
    const [main] = text.match(/<main>.*<\/main>/s)!;
    expect(main).toContain('Fern &amp; &lt;b&gt;Clay');
    expect(main).toContain('mailto:help@shop.example');
  },
);

test.each([
  '/privacy',
  '/connections/callback/facebook',
  '/l/unknown',
  '/health',
  '/me',
  '/events.csv',
  '/unknown',
])(
  '%s has the security headers, sets no cookie and is not cached',
  async path => {
    const seller = await (await startRig()).signIn();

    const {headers} = await seller.call('GET', path, undefined, {
      origin: 'https://spy.example',
    });

    expect(headers).toMatchObject({
      'content-security-policy': expect.stringContaining("default-src 'self'"),
      'strict-transport-security': expect.stringContaining('max-age='),
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'SAMEORIGIN',
      'referrer-policy': 'no-referrer',
      'cache-control': 'no-store',
    });
    for (const name of [
      'x-powered-by',
      'set-cookie',
      'access-control-allow-origin',
    ]) {
      expect(headers).not.toHaveProperty(name);
    }
  },
);
