import { number, object, string, type InferType } from 'yup';

const secret = string().test(
  'strength',
  ({ path }) => `${path} must be at least 32 random characters; \`openssl rand -hex 32\` makes one`,
  (text) => text === undefined || (text.length >= 32 && new Set(text).size >= 8),
);

const schema = object({
  PORT: number().typeError('PORT must be a number').integer().min(0).max(65535).required(),
  DATA_DIR: string().required(),
  SESSION_SECRET: secret.required(),
  SMTP_URL: string()
    .required()
    .matches(/^smtps?:\/\/./, 'SMTP_URL must start with smtp:// or smtps://'),
  MAIL_FROM: string().required().matches(/.@./, 'MAIL_FROM must hold an email address'),
  ZATCA_URL: string().matches(/^https:\/\/./, 'ZATCA_URL must start with https://'),
  ZATCA_KEY_SECRET: secret,
});

export type Settings = InferType<typeof schema>;

/** Throws yup's ValidationError, with a message for each setting that is missing or weak. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  return schema.validateSync(Object.fromEntries(given), { abortEarly: false, stripUnknown: true });
}
