import { commonTexts } from './en/commonTexts';
import { dataTexts } from './en/dataTexts';
import { gameTexts } from './en/gameTexts';
import { handTexts } from './en/handTexts';
import { playerTexts } from './en/playerTexts';
import { ruleTexts } from './en/ruleTexts';
import { settingsTexts } from './en/settingsTexts';
import { shareTexts } from './en/shareTexts';

export const en = {
  ...commonTexts,
  ...dataTexts,
  ...gameTexts,
  ...handTexts,
  ...playerTexts,
  ...ruleTexts,
  ...settingsTexts,
  ...shareTexts,
};
