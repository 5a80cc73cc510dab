import { commonTexts } from './fr/commonTexts';
import { dataTexts } from './fr/dataTexts';
import { gameTexts } from './fr/gameTexts';
import { handTexts } from './fr/handTexts';
import { playerTexts } from './fr/playerTexts';
import { ruleTexts } from './fr/ruleTexts';
import { settingsTexts } from './fr/settingsTexts';
import { shareTexts } from './fr/shareTexts';

export const fr = {
  ...commonTexts,
  ...dataTexts,
  ...gameTexts,
  ...handTexts,
  ...playerTexts,
  ...ruleTexts,
  ...settingsTexts,
  ...shareTexts,
};
