import { expect, it } from 'vitest';
import { readSettings, serverSettingsSchema } from '../../src/core/settings';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgresql://planeside@db.fbo.example/planeside',
  PUBLIC_URL: 'https://api.fbo.example',
  SMTP_URL: 'smtps://mail.fbo.example',
  MAIL_FROM: 'no-reply@fbo.example',
};

const readWith = (overrides) => readSettings(serverSettingsSchema, { ...REQUIRED_SETTINGS, ...overrides });

it.each(Object.keys(REQUIRED_SETTINGS))('names %s when it is empty', (name) => {
  expect(() => readWith({ [name]: '' })).toThrow(new RegExp(`^${name} is not set\\.$`));
});

it.each([
  ['DATABASE_URL', 'mysql://db.fbo.example/planeside'],
  ['DATABASE_URL', 'postgresql://planeside:pass#word@db.fbo.example/planeside'],
  ['SMTP_URL', 'smtps://planeside:pass/word@mail.fbo.example'],
  ['PUBLIC_URL', 'api.fbo.example'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'proxy.fbo.example'],
  ['TRUST_PROXY', '2'],
  ['TRUST_PROXY', '0.0.0.0/0'],
])('refuses %s=%s in one line', (name, value) => {
  expect(() => readWith({ [name]: value })).toThrow(new RegExp(`^${name} must .*\\.$`));
});

it.each([
  ['DATABASE_URL', 'postgresql://planeside@/planeside?host=/run/postgresql'],
  ['DATABASE_URL', 'postgresql:///planeside'],
  ['TRUST_PROXY', '10.0.0.0/8, ::1'],
])('accepts %s=%s', (name, value) => {
  expect(readWith({ [name]: value })[name]).toBe(value);
});
