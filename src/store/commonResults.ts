import { createFailure, createSuccess } from '../domain/result';

export const SUCCESS = createSuccess(undefined);

export const CONFLICT = createFailure({ code: 'conflict' });

export const PRO_REQUIRED = createFailure({ code: 'proRequired' });
