import { expect, it } from 'vitest';
import { parseConfig } from './config';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://user:secret@db/hoofway',
  SMTP_URL: 'smtps://user:secret@mail.example.org',
  MAIL_FROM: 'Hoofway <alarm@example.org>',
  PUBLIC_URL: 'https://hoofway.example.org/',
  PORT: '3000',
  REGION_DIRECTORY: 'regions',
};

it('listens on loopback and trusts no proxy by default', () => {
  expect(parseConfig(ENVIRONMENT)).toMatchObject({ host: '127.0.0.1', trustProxy: false });
});

it('drops the trailing slash of PUBLIC_URL', () => {
  expect(parseConfig(ENVIRONMENT).publicUrl).toBe('https://hoofway.example.org');
});

it('names every missing or empty variable in one message', () => {
  expect(() => parseConfig({ ...ENVIRONMENT, DATABASE_URL: undefined, PORT: '' })).toThrow(
    /^DATABASE_URL is not set; .* PORT is not set; [^\n]*$/,
  );
});

it.each([
  ['DATABASE_URL', 'mysql://user:secret@db/hoofway'],
  ['SMTP_URL', 'mail.example.org:25'],
  ['MAIL_FROM', 'Hoofway'],
  ['PUBLIC_URL', 'hoofway.example.org'],
  ['PUBLIC_URL', 'https://example.org/hoofway'],
  ['PORT', 'http'],
  ['SMS_GATEWAY_TEMPLATE', 'gateway@sms.example.org'],
  ['TRUST_PROXY', 'proxy.example.org'],
])('refuses %s=%s', (name, value) => {
  expect(() => parseConfig({ ...ENVIRONMENT, [name]: value })).toThrow(`${name} is invalid`);
});

it.each([
  ['true', true],
  ['false', false],
  ['loopback, 10.0.0.0/8', ['loopback', '10.0.0.0/8']],
])('reads TRUST_PROXY=%s', (value, expected) => {
  expect(parseConfig({ ...ENVIRONMENT, TRUST_PROXY: value }).trustProxy).toEqual(expected);
});
