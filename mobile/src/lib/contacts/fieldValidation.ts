import { emailSchema, MAX_PERSON_NAME_LENGTH, personNameSchema } from '@hoofway/core';
import { parsePhoneNumber } from './phoneNumber';

// Each function returns the message to show beside the field, or undefined for valid text.

export function validatePersonName(text: string): string | undefined {
  if (personNameSchema.safeParse(text).success) return undefined;
  return text.trim().length > MAX_PERSON_NAME_LENGTH
    ? `Use at most ${MAX_PERSON_NAME_LENGTH} characters.`
    : 'Enter a name.';
}

export function validatePhoneNumber(text: string, regionCode: string | null): string | undefined {
  if (parsePhoneNumber(text, regionCode)) return undefined;
  return 'Enter a valid phone number with its country code, like +44 7400 123456.';
}

export function validateEmail(text: string): string | undefined {
  if (emailSchema.safeParse(text).success) return undefined;
  return 'Enter an email address, like tom@example.com.';
}
