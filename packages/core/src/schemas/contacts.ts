import { z } from 'zod';

export const MAX_CONTACT_COUNT = 5;
export const MAX_PERSON_NAME_LENGTH = 40;

export const personNameSchema = z.string().trim().min(1).max(MAX_PERSON_NAME_LENGTH);
export const phoneE164Schema = z.string().regex(/^\+[1-9]\d{6,14}$/);
export const emailSchema = z.string().trim().max(254).pipe(z.email());

export const contactSchema = z.object({
  id: z.string().min(1).max(64),
  name: personNameSchema,
  phoneE164: phoneE164Schema,
  email: emailSchema,
  getsLiveLink: z.boolean(),
  getsAlarm: z.boolean(),
});
export type Contact = z.infer<typeof contactSchema>;
