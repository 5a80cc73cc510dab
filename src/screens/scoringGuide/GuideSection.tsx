import type { TFunction } from 'i18next';
import type { RuleSet } from '../../domain/ruleSet';
import { getRuleValue } from '../../domain/ruleValues';
import { useI18n } from '../../i18n/I18nContext';
import { ListCard } from '../../ui/Card';
import { Section } from '../../ui/Section';
import type { RuleField, RuleSection, RuleSectionId } from '../common/rules/RuleSection';
import { RuleValueRow } from '../common/rules/RuleValueRow';
import { SpecialHandExample } from '../common/rules/SpecialHandExample';

function getFootnote(sectionId: RuleSectionId, rules: RuleSet, t: TFunction): string | undefined {
  switch (sectionId) {
    case 'threes':
      if (rules.variant === 'modernAmerican') return t('guide.threesByColor');
      return rules.redThreesRequireCanasta ? t('guide.threesNeedCanasta') : t('guide.threesNeedMeld');
    case 'goingOut':
    case 'specialCanastas':
      return undefined;
    default:
      return t(`guide.${sectionId}Footnote`);
  }
}

function isPlayed({ path }: RuleField, rules: RuleSet): boolean {
  return path !== 'wildCanastaBonus' || getRuleValue(rules, path) > 0;
}

export function GuideSection({ section, rules }: { section: RuleSection; rules: RuleSet }) {
  const { t } = useI18n();
  const sign = section.id === 'penalties' ? -1 : 1;
  return (
    <Section title={t(`rules.sections.${section.id}`)} footnote={getFootnote(section.id, rules, t)}>
      <ListCard>
        {section.fields
          .filter((field) => isPlayed(field, rules))
          .map(({ path, label, hint, faces, specialHand }) => (
            <RuleValueRow
              key={path}
              label={label}
              hint={hint}
              faces={faces}
              value={sign * getRuleValue(rules, path)}
              detail={specialHand && <SpecialHandExample specialHand={specialHand} />}
            />
          ))}
        {section.id === 'goingOut' && (
          <RuleValueRow label={t('rules.canastasToGoOut')} value={rules.canastasToGoOut} />
        )}
      </ListCard>
    </Section>
  );
}
