/** "Tom", "Tom and Mum", "Tom, Mum and Eva". Hermes has no Intl.ListFormat. */
export function formatContactNames(contacts: readonly { name: string }[]): string {
  const names = contacts.map(({ name }) => name);
  const lastName = names.pop() ?? '';
  return names.length === 0 ? lastName : `${names.join(', ')} and ${lastName}`;
}
