import { VALIDATION_OPTIONS } from '@ankpath/core/contract/common';
import type { ObjectSchema } from 'joi';
import { InvalidInputError } from './errors';

/** Returns `input` as `schema` converts it, or throws InvalidInputError for its first problem. */
export function validateInput<Input>(schema: ObjectSchema<Input>, input: unknown): Input {
  const result = schema.validate(input ?? {}, VALIDATION_OPTIONS);
  if (result.error) {
    throw new InvalidInputError(result.error.message, result.error.details[0]?.path.join('.'));
  }
  return result.value;
}
