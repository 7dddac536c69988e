import {z} from 'zod';

import type {Ability} from '../permissions';

/** One schema checks the form and the request, and types both sides. */
export type Operation = {input: z.ZodType; result: z.ZodType};

export type StaffOperation = Operation & {
  /** `account` is anyone signed in, with or without a salon. */
  access: Ability | 'account';
};

export type StaffOperations = Record<string, StaffOperation>;

/** Declares a result's type. What our own server answers is not checked. */
export const returns = <Result>() => z.custom<Result>();

export const nothing = z.void();
export const noInput = z.strictObject({});
