import {z} from 'zod';

import type {errors} from '../i18n/locales/hu/errors';

/** Taken from the sentences, so that no refusal can lack one. */
export type RefusalCode = keyof typeof errors;

/** A request that the rules turn down, as opposed to a fault. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly details: Record<string, unknown>;

  constructor(code: RefusalCode, details: Record<string, unknown> = {}) {
    super(code);
    this.name = 'Refusal';
    this.code = code;
    this.details = details;
  }
}

export function refuse(
  code: RefusalCode,
  details?: Record<string, unknown>,
): never {
  throw new Refusal(code, details);
}

export const isRefusal = (
  error: unknown,
  ...codes: RefusalCode[]
): error is Refusal => error instanceof Refusal && codes.includes(error.code);

/** Gives a zod check its refusal code, and the field to show it under. */
export const because = (code: RefusalCode, field?: string) =>
  field ? {error: code, path: [field]} : {error: code};

function codeOfIssue(issue: z.core.$ZodRawIssue): RefusalCode {
  if (issue.input == null || issue.input === '') return 'required';
  switch (issue.code) {
    case 'too_big':
      if (issue.origin === 'array') return 'too_many';
      return issue.origin === 'string' ? 'too_long' : 'too_large';
    case 'too_small':
      return issue.origin === 'array' ? 'required' : 'too_small';
    case 'unrecognized_keys':
      return 'unknown_field';
    default:
      return 'invalid_input';
  }
}

// Every issue's message is a refusal code, on forms and on the wire alike.
z.config({customError: codeOfIssue});
