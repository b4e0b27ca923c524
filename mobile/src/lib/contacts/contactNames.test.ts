import { formatContactNames, summarizeContacts } from './contactNames';

const createContacts = (names) => names.map((name) => ({ name }));

test.each([
  [['Tom'], 'Tom'],
  [['Tom', 'Mum'], 'Tom and Mum'],
  [['Tom', 'Mum', 'Eva'], 'Tom, Mum and Eva'],
])('joins %o', (names, expected) => {
  expect(formatContactNames(createContacts(names))).toBe(expected);
});

test('counts contacts whose names are too long for one line', () => {
  expect(summarizeContacts(createContacts(['Maximiliane', 'Bartholomew']))).toBe('2 contacts');
});
