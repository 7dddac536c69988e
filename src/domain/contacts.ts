import {z} from 'zod';

import {isMobile, toE164} from './phones';
import {because} from './refusal';

/** A lower-case e-mail address, or a mobile number in E.164 form. */
export type Contact = string;

export const isEmail = (contact: Contact) => contact.includes('@');

/** The contact as the two fields that records keep it in. */
export const contactFields = (contact: Contact | null | undefined) => ({
  email: contact && isEmail(contact) ? contact : null,
  phone: contact && !isEmail(contact) ? contact : null,
});

export const emailInput = z
  .string()
  .max(254)
  .trim()
  .toLowerCase()
  .pipe(z.email(because('invalid_email')));

export const phoneInput = z
  .string()
  .max(40)
  .transform(toE164)
  .pipe(z.string(because('invalid_phone')));

export const contactInput = z
  .string()
  .max(254)
  .trim()
  .min(1)
  .transform(typed =>
    isEmail(typed) ? emailInput.safeParse(typed).data : toE164(typed),
  )
  .pipe(z.string(because('invalid_contact')))
  .refine(
    contact => isEmail(contact) || isMobile(contact),
    because('not_mobile'),
  );

const nullIfBlank = (text: string | null) => (text === '' ? null : text);

/** For a field that may be left empty, which stores null. */
export const orBlank = (field: z.ZodType<string, string>) =>
  z
    .string()
    .trim()
    .nullable()
    .transform(nullIfBlank)
    .pipe(field.transform(nullIfBlank).nullable());
