import { expect, it } from 'vitest';
import { createInbox } from './inbox';

const MESSAGE = {
  subject: '<b>Anna</b>',
  to: 'maria@example.org',
  html: '<p>Mail</p>',
  receivedAtMs: 0,
};
const inbox = createInbox({ getMessages: () => [MESSAGE] });

it('lists a subject as text', async () => {
  expect((await inbox.inject('/')).body).toContain('&lt;b&gt;Anna&lt;/b&gt;');
});

it("shows a message's HTML part", async () => {
  expect((await inbox.inject('/messages/0')).body).toBe(MESSAGE.html);
});
