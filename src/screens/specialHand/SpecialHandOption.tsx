import Check from 'lucide-react-native/icons/check';
import type { SpecialHand } from '../../domain/modernAmerican/modernAmericanRules';
import type { TeamIndex } from '../../domain/pair';
import { useI18n } from '../../i18n/I18nContext';
import { ScoreText } from '../../ui/ScoreText';
import { getTeamColors } from '../../ui/theme/colors';
import { useColors } from '../../ui/theme/ThemeContext';
import { Touchable } from '../../ui/Touchable';
import { RuleRow } from '../common/rules/RuleRow';
import { SpecialHandExample } from '../common/rules/SpecialHandExample';

interface SpecialHandOptionProps {
  specialHand: SpecialHand;
  points: number;
  teamIndex: TeamIndex;
  isChecked: boolean;
  onPress: () => void;
}

export function SpecialHandOption({
  specialHand,
  points,
  teamIndex,
  isChecked,
  onPress,
}: SpecialHandOptionProps) {
  const { t, formatNumber } = useI18n();
  const { accent, tint } = getTeamColors(useColors(), teamIndex);
  const name = t(`specialHands.${specialHand}.name`);
  const cards = t(`specialHands.${specialHand}.cards`);

  return (
    <Touchable
      role="radio"
      label={[name, cards, formatNumber(points)].join(', ')}
      aria-checked={isChecked}
      onPress={onPress}
      style={isChecked && { backgroundColor: tint }}
    >
      <RuleRow label={name} hint={cards} detail={<SpecialHandExample specialHand={specialHand} />}>
        {isChecked && <Check size={20} color={accent} />}
        <ScoreText>{formatNumber(points)}</ScoreText>
      </RuleRow>
    </Touchable>
  );
}
