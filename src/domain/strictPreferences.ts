import type Joi from 'joi';

/** joi's defaults would accept a missing key and convert the string "1.000" to 1. */
export const STRICT_PREFERENCES: Joi.ValidationOptions = {
  abortEarly: false,
  convert: false,
  presence: 'required',
};
