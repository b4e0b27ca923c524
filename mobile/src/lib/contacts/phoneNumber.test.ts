import { parsePhoneNumber } from './phoneNumber';

test.each([
  ['+49 171 2345678', null],
  ['0049 171 2345678', 'US'],
  ['0171 / 234 56 78', 'DE'],
  ['+49 (0)171-2345678', 'GB'],
  ['0011 49 171 2345678', 'AU'],
  ['\u202a+49\u00a0171\u00a02345678\u202c', 'DE'],
])('parses %s in region %s', (text, regionCode) => {
  expect(parsePhoneNumber(text, regionCode)).toBe('+491712345678');
});

test.each([
  ['12345', 'DE'],
  ['12345', 'GB'],
  ['0171 2345678', null],
  ['0171 2345678', '419'],
  ['', 'DE'],
])('rejects "%s" in region %s', (text, regionCode) => {
  expect(parsePhoneNumber(text, regionCode)).toBeNull();
});
