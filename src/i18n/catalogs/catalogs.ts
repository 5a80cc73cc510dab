import type { Language } from '../../domain/profile';
import { en } from './en';
import type { Translation } from './Translation';

export const CATALOGS: Record<Language, Translation<typeof en>> = { en, de: en, es: en, fr: en, nl: en };
