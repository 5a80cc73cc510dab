import type { RuleSet } from './ruleSet';

export const LANGUAGES = ['en', 'de', 'es', 'fr', 'nl'] as const;

export type Language = (typeof LANGUAGES)[number];

export type LanguageSetting = 'auto' | Language;

export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;

export type ThemeSetting = (typeof THEME_SETTINGS)[number];

export interface Settings {
  language: LanguageSetting;
  theme: ThemeSetting;
  currentGroupId: string;
  proUnlocked: boolean;
  /** When the store confirmed the purchase. */
  proCheckedAt: string | null;
  /** When a backup file was last created. */
  lastBackupAt: string | null;
}

export interface Group {
  id: string;
  name: string;
  rules: RuleSet;
  createdAt: string;
  updatedAt: string;
}

export interface Player {
  id: string;
  groupId: string;
  name: string;
  hidden: boolean;
  createdAt: string;
  updatedAt: string;
}

/** Everything except games. Timestamps are ISO 8601 strings in UTC. */
export interface Profile {
  settings: Settings;
  groups: readonly Group[];
  players: readonly Player[];
  /** Deleted groups whose games may still be in storage. */
  deletedGroupIds: readonly string[];
}
