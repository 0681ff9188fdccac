import { parseServerAddress } from './serverAddress';

test.each([
  [' School.Example ', 'https://school.example'],
  ['HTTPS://school.example:8443/', 'https://school.example:8443'],
  ['https://school.example/cognate/join', 'https://school.example/cognate'],
  ['https://school.example/auth/password?token=abc', 'https://school.example'],
  ['https://school.example@other.example', null],
  ['paula@school.example', null],
  ['My school', null],
])('parseServerAddress reads "%s" as %s', (text, expectedUrl) => {
  expect(parseServerAddress(text)).toBe(expectedUrl);
});
