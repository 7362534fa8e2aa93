import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  hkdfSync,
  randomBytes,
} from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Hashing and encryption under the secret that is kept outside the database, so a stolen copy reveals nothing. */
export interface Secrets {
  /** A keyed hash. `purpose` keeps a hash made for one use from passing as another's. */
  digest(purpose: string, value: string): string;
  seal(text: string): string;
  /** Null for text that was sealed under another secret. */
  unseal(sealed: string): string | null;
}

export function createSecrets(secret: string): Secrets {
  const keyFor = (use: string) =>
    createSecretKey(Buffer.from(hkdfSync('sha256', secret, 'school-wallet', use, 32)));
  const [digestKey, sealKey] = [keyFor('digest'), keyFor('seal')];
  return {
    digest: (purpose, value) =>
      createHmac('sha256', digestKey).update(`${purpose}\n${value}`).digest('base64url'),
    seal(text) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(CIPHER, sealKey, nonce);
      return Buffer.concat([nonce, cipher.update(text), cipher.final(), cipher.getAuthTag()]).toString(
        'base64url',
      );
    },
    unseal(sealed) {
      const bytes = Buffer.from(sealed, 'base64url');
      const decipher = createDecipheriv(CIPHER, sealKey, bytes.subarray(0, NONCE_BYTES));
      decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
      try {
        return Buffer.concat([
          decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)),
          decipher.final(),
        ]).toString();
      } catch {
        return null;
      }
    },
  };
}
