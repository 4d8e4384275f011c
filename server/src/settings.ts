import { isIP } from 'node:net';
import { join } from 'node:path';
import addressparser from 'nodemailer/lib/addressparser';
import { number, object, string, type InferType } from 'yup';
import type { Folders } from './backups/backupFolder';

const MINUTES_A_DAY = 24 * 60;

const secret = string().test(
  'strength',
  ({ path }) => `${path} must be at least 32 random characters; \`openssl rand -hex 32\` makes one`,
  (text) => text === undefined || (text.length >= 32 && new Set(text).size >= 8),
);

const wholeNumber = number()
  .typeError(({ path }) => `${path} must be a number`)
  .integer()
  .min(0);

const folderSchema = object({ DATA_DIR: string().required(), BACKUP_DIR: string() });

const schema = folderSchema.shape({
  PORT: wholeNumber.max(65535).required(),
  SESSION_SECRET: secret.required(),
  SMTP_URL: string()
    .required()
    .matches(/^smtps?:\/\/./, 'SMTP_URL must start with smtp:// or smtps://')
    .test(
      'url',
      'SMTP_URL is not a URL; percent-encode any / ? or # in its password',
      (text) => text === undefined || URL.canParse(text),
    ),
  MAIL_FROM: string()
    .required()
    .test(
      'sender',
      'MAIL_FROM must be one address, such as Mizan <mizan@example.com>',
      (text) => text === undefined || isOneSender(text),
    ),
  LISTEN_ON: string().test(
    'address',
    'LISTEN_ON must be an IP address, such as 127.0.0.1',
    (text) => text === undefined || isIP(text) !== 0,
  ),
  TRUST_PROXY: string().test(
    'addresses',
    "TRUST_PROXY must be `loopback`, or the proxies' addresses or subnets with commas between them",
    (text) => text === undefined || text.split(',').every((each) => isProxy(each.trim())),
  ),
  BACKUP_MINUTES: wholeNumber.max(MINUTES_A_DAY).default(60),
  ZATCA_URL: string().matches(/^https:\/\/./, 'ZATCA_URL must start with https://'),
  ZATCA_KEY_SECRET: secret,
});

export type Settings = InferType<typeof schema> & Folders;

const options = { abortEarly: false, stripUnknown: true };

/** Throws yup's ValidationError, with a message for each setting that is missing or weak. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  return { ...schema.validateSync(given(environment), options), ...readFolders(environment) };
}

/** All that a backup or a restore needs. */
export function readFolders(environment: NodeJS.ProcessEnv): Folders {
  const { DATA_DIR, BACKUP_DIR } = folderSchema.validateSync(given(environment), options);
  return { DATA_DIR, BACKUP_DIR: BACKUP_DIR ?? join(DATA_DIR, 'backups') };
}

function given(environment: NodeJS.ProcessEnv): object {
  return Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
}

// nodemailer would otherwise refuse a malformed sender only when someone asks for a code.
function isOneSender(text: string): boolean {
  const [sender, another] = addressparser(text, { flatten: true });
  return !another && /.@./.test(sender?.address ?? '');
}

// No "everyone" and no count of hops: with either, a caller could choose the address it is limited by.
function isProxy(text: string): boolean {
  return text === 'loopback' || isIP(text.replace(/\/[1-9]\d{0,2}$/, '')) !== 0;
}
