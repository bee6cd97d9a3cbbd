import { expect, test } from 'vitest';
import { getDefaultProcessCount, readSettings } from './settings';

const DATABASE_URL = 'postgres://ankpath:secret@localhost/ankpath';

test('defaults to loopback and no model', () => {
  expect(readSettings({ DATABASE_URL })).toMatchObject({ host: '127.0.0.1', model: null });
});

test('an empty variable counts as unset', () => {
  expect(readSettings({ DATABASE_URL, PORT: '', MODEL_URL: '' }).port).toBe(3000);
});

test.for([
  [{ DATABASE_URL: undefined }, 'DATABASE_URL is required'],
  [{ PORT: 'http' }, 'PORT must be a number'],
  [{ MODEL_URL: 'http://localhost:8080/v1' }, 'MODEL_URL also needs MODEL_NAME'],
  [{ TLS_CERT_FILE: 'cert.pem' }, 'TLS_CERT_FILE also needs TLS_KEY_FILE'],
  [{ TLS_PROXY: 'true' }, 'TLS_PROXY must be comma-separated IP addresses'],
  [{ HOST: '0.0.0.0' }, 'HOST=0.0.0.0 would send data unencrypted'],
  [{ HOST: '::' }, 'would send data unencrypted'],
  [{ HOST: '127.example.org' }, 'would send data unencrypted'],
])('rejects %o', ([variables, expectedMessage]) => {
  expect(() => readSettings({ DATABASE_URL, ...variables })).toThrow(expectedMessage);
});

test.for([{ TLS_PROXY: '127.0.0.1, ::1' }, { TLS_CERT_FILE: 'cert.pem', TLS_KEY_FILE: 'key.pem' }])(
  'accepts a public HOST with %o',
  variables => {
    expect(readSettings({ DATABASE_URL, HOST: '0.0.0.0', ...variables }).host).toBe('0.0.0.0');
  },
);

test('the error for a malformed DATABASE_URL omits its password', () => {
  expect(() => readSettings({ DATABASE_URL: 'mysql://root:secret@localhost' })).toThrow(
    /^Invalid settings: DATABASE_URL must start with postgres:\/\/$/,
  );
});

test.for([
  ['localhost', 1, 1],
  ['localhost', 4, 2],
  ['db.example.org', 4, 4],
  ['db.example.org', 32, 6],
])('with PostgreSQL on %s, %i cores run %i processes', ([host, coreCount, expectedCount]) => {
  expect(getDefaultProcessCount(`postgres://${host}/ankpath`, coreCount)).toBe(expectedCount);
});
