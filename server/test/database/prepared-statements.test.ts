import { getStatementName } from '../../src/database/prepared-statements';

test.each([
  'SELECT id FROM profiles WHERE id = ANY($1)',
  'INSERT INTO devices (token, session_id)\n VALUES ($1, $2)',
  'INSERT INTO devices (token) SELECT * FROM unnest($1::text[])',
])('%j is prepared', sql => {
  expect(getStatementName(sql, [['a']])).toEqual(expect.any(String));
});

test.each([
  'INSERT INTO devices (token) SELECT * FROM staged_rows',
  'UPDATE devices SET token = NULL WHERE token = ANY($1)',
])('%j is planned for each call', sql => {
  expect(getStatementName(sql, [['a']])).toBeUndefined();
});

test('a read of many keys is planned for each call', () => {
  expect(
    getStatementName('SELECT unnest($1::text[])', [Array(1000).fill('a')]),
  ).toBeUndefined();
});
