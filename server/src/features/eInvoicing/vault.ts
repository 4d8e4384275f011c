import {
  createCipheriv,
  createDecipheriv,
  createPrivateKey,
  hkdfSync,
  randomBytes,
} from 'node:crypto';
import type { Credentials, Vault } from './parts';

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

/**
 * Encrypts credentials at rest, so that a copy of the database cannot stamp or send. They open only
 * under the same `template`, so a certificate from the simulation never stamps a live invoice.
 */
export function createVault(secret: string, template: string): Vault {
  const key = Buffer.from(hkdfSync('sha256', secret, '', template, 32));
  // Kept, so that a sale does not decrypt and parse its key again.
  const opened = new Map<string, Credentials | undefined>();

  return {
    seal(credentials) {
      const privateKey = credentials.privateKey.export({ type: 'pkcs8', format: 'pem' });
      return encrypt(key, JSON.stringify({ ...credentials, privateKey }));
    },

    open(sealed) {
      if (!opened.has(sealed)) opened.set(sealed, readCredentials(decrypt(key, sealed)));
      return opened.get(sealed);
    },
  };
}

function readCredentials(json: string | undefined): Credentials | undefined {
  if (!json) return undefined;
  const stored: Omit<Credentials, 'privateKey'> & { privateKey: string } = JSON.parse(json);
  return { ...stored, privateKey: createPrivateKey(stored.privateKey) };
}

function encrypt(key: Buffer, text: string): string {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(CIPHER, key, iv);
  return Buffer.concat([iv, cipher.update(text), cipher.final(), cipher.getAuthTag()]).toString(
    'base64',
  );
}

function decrypt(key: Buffer, sealed: string): string | undefined {
  const bytes = Buffer.from(sealed, 'base64');
  const decipher = createDecipheriv(CIPHER, key, bytes.subarray(0, IV_BYTES));
  decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
  const text = decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES));
  try {
    return Buffer.concat([text, decipher.final()]).toString();
  } catch {
    // The tag does not match, so the secret has changed.
    return undefined;
  }
}
