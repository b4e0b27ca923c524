/** "Tom", "Tom and Mum", "Tom, Mum and Eva". Hermes has no Intl.ListFormat. */
export function formatContactNames(contacts: readonly { name: string }[]): string {
  const names = contacts.map(({ name }) => name);
  const lastName = names.pop() ?? '';
  return names.length === 0 ? lastName : `${names.join(', ')} and ${lastName}`;
}

const MAX_SUMMARY_LENGTH = 20;

/** The names when they are short enough for one line, otherwise "3 contacts". */
export function summarizeContacts(contacts: readonly { name: string }[]): string {
  const names = formatContactNames(contacts);
  if (names.length <= MAX_SUMMARY_LENGTH) return names;
  return contacts.length === 1 ? 'your contact' : `${contacts.length} contacts`;
}
