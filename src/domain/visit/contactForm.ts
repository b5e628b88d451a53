import { z } from 'zod';

import type { ContactDetails } from './visitContact';

const textSchema = z.string().trim();

/** A list of inputs, each empty or matching `pattern`, converted to its distinct values. */
function createListSchema(pattern: RegExp) {
  const valueSchema = textSchema.refine((text) => text === '' || pattern.test(text));
  return z
    .array(z.object({ value: valueSchema }))
    .transform((items) => [...new Set(items.map(({ value }) => value).filter(Boolean))]);
}

/** Converts the text of the contact form to ContactDetails. */
export const contactFormSchema = z.object({
  name: textSchema,
  localName: textSchema,
  title: textSchema,
  company: textSchema,
  localCompany: textSchema,
  phones: createListSchema(/\d/),
  emails: createListSchema(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/),
  website: textSchema,
  wechatId: textSchema,
  wechatNickname: textSchema,
  note: textSchema,
});

export type ContactFormValues = z.input<typeof contactFormSchema>;

function buildListValues(values: readonly string[]) {
  return (values.length > 0 ? values : ['']).map((value) => ({ value }));
}

export function buildContactFormValues(details: ContactDetails): ContactFormValues {
  return {
    ...details,
    phones: buildListValues(details.phones),
    emails: buildListValues(details.emails),
  };
}
