import { parseSettings } from '../../src/config/settings';

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/foilworth',
  SMTP_URL: 'smtp://localhost:25',
  MAIL_FROM: 'mail@foilworth.test',
  JWT_SECRET: '0123456789abcdef0123456789abcdef',
  MEDIA_DIR: '/var/lib/foilworth',
};

test('the server binds to loopback by default', () => {
  expect(parseSettings(VALID_ENVIRONMENT)).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
  });
});

test.each(Object.keys(VALID_ENVIRONMENT))('a missing %s is named', name => {
  expect(() => parseSettings({ ...VALID_ENVIRONMENT, [name]: '' })).toThrow(
    `Setting ${name} is missing`,
  );
});

test.each(['short', 'a'.repeat(64)])(
  'the weak JWT_SECRET %s is refused',
  JWT_SECRET => {
    expect(() => parseSettings({ ...VALID_ENVIRONMENT, JWT_SECRET })).toThrow(
      'Setting JWT_SECRET is invalid',
    );
  },
);
