import { z } from 'zod';

export const MAX_CONTACT_COUNT = 5;
export const MAX_PERSON_NAME_LENGTH = 40;

/** Control characters, line separators, lone surrogates and bidirectional overrides. */
const UNPRINTABLE_CHARACTERS = /[\p{Cc}\p{Cs}\u2028-\u202E\u2066-\u2069]+/gu;

/** One line of text. Unprintable characters become a space, so that they cannot block an alarm. */
export const personNameSchema = z
  .string()
  .overwrite((name) => name.replace(UNPRINTABLE_CHARACTERS, ' '))
  .trim()
  .min(1)
  .max(MAX_PERSON_NAME_LENGTH);
export const printableAsciiSchema = z.string().regex(/^[ -~]+$/, 'Expected printable ASCII');
export const phoneE164Schema = z.string().regex(/^\+[1-9]\d{6,14}$/);
export const emailSchema = z.string().trim().max(254).pipe(z.email());

export const contactSchema = z.object({
  id: printableAsciiSchema.max(64),
  name: personNameSchema,
  phoneE164: phoneE164Schema,
  email: emailSchema,
  getsLiveLink: z.boolean(),
  getsAlarm: z.boolean(),
});
export type Contact = z.infer<typeof contactSchema>;
