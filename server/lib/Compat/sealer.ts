import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hkdfSync,
  randomBytes,
} from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

export interface Sealer {
  seal(value: unknown): string;
  unseal<Value>(sealed: string): Value;
  /** Keyed, so that a stolen database does not allow trying six-digit codes. */
  digest(secret: string): string;
}

export const randomSecret = (): string => randomBytes(32).toString('base64url');

export const createSealer = (hexKey: string): Sealer => {
  const key = Buffer.from(hexKey, 'hex');
  const digestKey = Buffer.from(hkdfSync('sha256', key, '', 'digest', 32));
  return {
    seal: value => {
      const iv = randomBytes(IV_BYTES);
      const cipher = createCipheriv(CIPHER, key, iv);
      return Buffer.concat([
        iv,
        cipher.update(JSON.stringify(value)),
        cipher.final(),
        cipher.getAuthTag(),
      ]).toString('base64');
    },
    unseal: sealed => {
      const bytes = Buffer.from(sealed, 'base64');
      const decipher = createDecipheriv(
        CIPHER,
        key,
        bytes.subarray(0, IV_BYTES),
      );
      decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
      const body = decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES));
      return JSON.parse(Buffer.concat([body, decipher.final()]).toString());
    },
    digest: secret =>
      createHmac('sha256', digestKey).update(secret).digest('base64url'),
  };
};
