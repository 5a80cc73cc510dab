import { useState } from 'react';
import { SPECIAL_HANDS, type SpecialHand } from '../../domain/modernAmerican/modernAmericanRules';
import { useI18n } from '../../i18n/I18nContext';
import type { ScreenProps } from '../../navigation/routes';
import { ListCard } from '../../ui/Card';
import { OptionRow } from '../../ui/OptionRow';
import { Sheet } from '../../ui/Sheet';
import { useGoBack } from '../../ui/useGoBack';
import { TeamPicker } from '../common/TeamPicker';
import { useModernAmericanDraft } from '../common/useModernAmericanDraft';
import { SpecialHandOption } from './SpecialHandOption';
import { CloseButton } from '../../ui/CloseButton';

export function SpecialHandSheet({ route }: ScreenProps<'SpecialHand'>) {
  const { t } = useI18n();
  const goBack = useGoBack();
  const { game, rules, entries, changeEntry } = useModernAmericanDraft(route.params.gameId);
  const [teamIndex, setTeamIndex] = useState(route.params.teamIndex);
  const selectedHand = entries[teamIndex].specialHand;

  function getHandName(specialHand: SpecialHand | null): string {
    return specialHand === null ? t('specials.noSpecialHand') : t(`specialHands.${specialHand}.name`);
  }

  function selectHand(specialHand: SpecialHand | null) {
    changeEntry(teamIndex, { specialHand });
    goBack();
  }

  return (
    <Sheet title={t('scoreLines.specialHand')} action={<CloseButton />}>
      <TeamPicker
        game={game}
        value={teamIndex}
        onChange={setTeamIndex}
        describeTeam={(index) => getHandName(entries[index].specialHand)}
      />
      <ListCard>
        {selectedHand !== null && (
          <OptionRow title={getHandName(null)} isChecked={false} onPress={() => selectHand(null)} />
        )}
        {SPECIAL_HANDS.map((specialHand) => (
          <SpecialHandOption
            key={specialHand}
            specialHand={specialHand}
            points={rules.specialHands[specialHand]}
            teamIndex={teamIndex}
            isChecked={specialHand === selectedHand}
            onPress={() => selectHand(specialHand)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
