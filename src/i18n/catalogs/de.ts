import { commonTexts } from './de/commonTexts';
import { dataTexts } from './de/dataTexts';
import { gameTexts } from './de/gameTexts';
import { handTexts } from './de/handTexts';
import { playerTexts } from './de/playerTexts';
import { ruleTexts } from './de/ruleTexts';
import { settingsTexts } from './de/settingsTexts';
import { shareTexts } from './de/shareTexts';

export const de = {
  ...commonTexts,
  ...dataTexts,
  ...gameTexts,
  ...handTexts,
  ...playerTexts,
  ...ruleTexts,
  ...settingsTexts,
  ...shareTexts,
};
