import { readSettings } from './settings';

const environment = {
  PORT: '3000',
  DATA_DIR: 'data',
  SESSION_SECRET: '0123456789abcdef0123456789abcdef',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'Mizan <mizan@example.com>',
};

test('a full environment is read', () => {
  expect(readSettings(environment)).toMatchObject({ ...environment, PORT: 3000 });
});

test.each(Object.keys(environment))('a missing %s is named', (name) => {
  expect(() => readSettings({ ...environment, [name]: undefined })).toThrow(
    expect.objectContaining({ errors: expect.arrayContaining([expect.stringContaining(name)]) }),
  );
});

test.each(['short', 'a'.repeat(40)])('the weak secret "%s" is refused', (secret) => {
  expect(() => readSettings({ ...environment, SESSION_SECRET: secret })).toThrow('SESSION_SECRET');
});

test.each([
  ['ZATCA_URL', 'http://gateway.example.com'],
  ['ZATCA_KEY_SECRET', 'short'],
])('an unsafe %s is refused', (name, value) => {
  expect(() => readSettings({ ...environment, [name]: value })).toThrow(name);
});

test('a blank setting counts as unset', () => {
  expect(readSettings({ ...environment, ZATCA_URL: '' }).ZATCA_URL).toBeUndefined();
});

test.each([
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '1'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['LISTEN_ON', 'everywhere'],
  ['BACKUP_MINUTES', 'hourly'],
  ['MAIL_FROM', '<mizan@example.com> Mizan'],
])('%s=%s is refused', (name, value) => {
  expect(() => readSettings({ ...environment, [name]: value })).toThrow(name);
});

test('proxies are named by address or subnet', () => {
  const TRUST_PROXY = 'loopback, 192.0.2.7, 2001:db8::/32';

  expect(readSettings({ ...environment, TRUST_PROXY })).toMatchObject({ TRUST_PROXY });
});
