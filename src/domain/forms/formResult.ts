import mapValues from 'lodash/mapValues';

import type { ParseResult } from '../validation/ParseResult';

export type FormErrors<Values> = Partial<Record<keyof Values, string>>;

export interface FormResult<Values, Fields> {
  /** The parsed record fields, or null when any value is invalid. */
  fields: Fields | null;
  errors: FormErrors<Values>;
}

export function countErrors<Values>(errors: FormErrors<Values>): number {
  return Object.values(errors).filter((error) => error !== undefined).length;
}

export function combineResults<Fields extends object>(results: {
  [Name in keyof Fields]: ParseResult<Fields[Name]>;
}): FormResult<Fields, Fields> {
  const errors: FormErrors<Fields> = mapValues(results, (result) => result.error);
  if (countErrors(errors) > 0) return { fields: null, errors };
  return { fields: mapValues(results, (result) => result.value) as Fields, errors };
}
