import { commonTexts } from './nl/commonTexts';
import { dataTexts } from './nl/dataTexts';
import { gameTexts } from './nl/gameTexts';
import { handTexts } from './nl/handTexts';
import { playerTexts } from './nl/playerTexts';
import { ruleTexts } from './nl/ruleTexts';
import { settingsTexts } from './nl/settingsTexts';
import { shareTexts } from './nl/shareTexts';

export const nl = {
  ...commonTexts,
  ...dataTexts,
  ...gameTexts,
  ...handTexts,
  ...playerTexts,
  ...ruleTexts,
  ...settingsTexts,
  ...shareTexts,
};
