import type { Language } from '../../domain/profile';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { nl } from './nl';
import type { Translation } from './Translation';

export const CATALOGS: Record<Language, Translation<typeof en>> = { en, de, es, fr, nl };
