import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import errors from '../../src/i18n/en/errors.json';

const SERVER_DIRECTORY = path.join(__dirname, '../../server/src');
const ERROR_CODE =
  /(?:(?:ApiError|super)\(\s*\d+,|InvalidFieldError\()\s*'(\w+)'/g;

test('every error code that the server throws has a translation', () => {
  const codes = readdirSync(SERVER_DIRECTORY, { recursive: true })
    .filter(fileName => fileName.endsWith('.ts'))
    .flatMap(fileName => [
      ...readFileSync(path.join(SERVER_DIRECTORY, fileName), 'utf8').matchAll(
        ERROR_CODE,
      ),
    ])
    .map(match => match[1]);

  expect(codes).toContain('plan_limit');
  expect(codes.filter(code => !(code in errors))).toEqual([]);
});
