import { INVALID_EMAIL_MESSAGE, normalizeEmail, parseCode, validateEmail } from '../signIn';

test('normalizeEmail removes surrounding spaces, invisible marks and capitals', () => {
  expect(normalizeEmail('\u202a Member@Example.com\u00a0\u202c')).toBe('member@example.com');
});

test.each(['member@example.com', "o'neil+app@mail.example.co.uk", 'zoë@bücher.de'])(
  'validateEmail accepts %s',
  (email) => {
    expect(validateEmail(email)).toBeNull();
  },
);

test.each([
  'member',
  'member@example',
  'member@example,com',
  'mem ber@example.com',
  'member@example.com.',
])('validateEmail refuses %s', (email) => {
  expect(validateEmail(email)).toBe(INVALID_EMAIL_MESSAGE);
});

test('validateEmail asks for an address when it is empty', () => {
  expect(validateEmail('')).toBe('Enter your email address.');
});

test.each([
  ' 004 217',
  '004-217\n',
  '٠٠٤٢١٧',
  '００４２１７',
  'Your code is 004217. It works for 10 minutes.',
])('parseCode reads 004217 from %j', (typedCode) => {
  expect(parseCode(typedCode)).toBe('004217');
});

test('parseCode keeps an incomplete code', () => {
  expect(parseCode('00')).toBe('00');
});

test('parseCode refuses seven digits rather than cutting them', () => {
  expect(parseCode('0042178')).toBeNull();
});
