import { commonTexts } from './es/commonTexts';
import { dataTexts } from './es/dataTexts';
import { gameTexts } from './es/gameTexts';
import { handTexts } from './es/handTexts';
import { playerTexts } from './es/playerTexts';
import { ruleTexts } from './es/ruleTexts';
import { settingsTexts } from './es/settingsTexts';
import { shareTexts } from './es/shareTexts';

export const es = {
  ...commonTexts,
  ...dataTexts,
  ...gameTexts,
  ...handTexts,
  ...playerTexts,
  ...ruleTexts,
  ...settingsTexts,
  ...shareTexts,
};
