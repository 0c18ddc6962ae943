import { transformSync } from '@babel/core';

function compileRelease(apiUrl) {
  Object.assign(process.env, { FOILWORTH_API_URL: apiUrl });
  return transformSync('connect(process.env.FOILWORTH_API_URL)', {
    filename: 'index.js',
    envName: 'production',
  }).code;
}

test('a release build inlines the API address', () => {
  expect(compileRelease('https://api.example.com')).toContain(
    'https://api.example.com',
  );
});

test.each(['', 'http://api.example.com'])(
  'a release build refuses the API address %j',
  apiUrl => {
    expect(() => compileRelease(apiUrl)).toThrow('FOILWORTH_API_URL');
  },
);
