import {z} from 'zod';

import {because} from '../refusal';

export const id = z
  .string()
  .regex(/^[A-Za-z0-9][\w-]{0,79}$/, because('invalid_id'))
  // Devices keep records in objects by id, where "constructor" is taken.
  .refine(text => !(text in Object.prototype), because('invalid_id'));

/** Shorter than an id, to leave room for the number of an occurrence. */
export const newId = id.max(64, because('invalid_id'));

export const instant = z.number();

export const localDate = z.iso
  .date({...because('invalid_date'), abort: true})
  .startsWith('20', because('invalid_date'));

/** 24:00 is allowed, so that hours can end at midnight. */
export const clockTime = z
  .string()
  .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, because('invalid_time'));

export const weekday = z.int().min(0).max(6);

export const priceHuf = z.int(because('invalid_price')).min(0).max(10_000_000);

export const durationMin = z.int(because('invalid_duration')).min(5).max(480);

// Control characters and halves of surrogate pairs cannot be shown or stored.
const UNPRINTABLE = /(?![\n\t])[\p{Cc}\p{Cs}]/gu;

/** Free text of several lines. */
export const paragraph = (maxLength: number) =>
  z
    .string()
    .max(maxLength, {abort: true})
    .overwrite(text => text.replace(UNPRINTABLE, '').normalize().trim());

/** Text on one line, which may be empty. */
export const line = (maxLength: number) =>
  paragraph(maxLength).overwrite(text => text.replace(/\s+/g, ' '));

export const name = line(80).min(1);

export const isDistinct = (values: readonly unknown[]) =>
  new Set(values).size === values.length;
