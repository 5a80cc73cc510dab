import type { TFunction } from 'i18next';
import { hasHouseRules, VARIANTS, type Variant } from '../../domain/ruleSet';
import { useI18n } from '../../i18n/I18nContext';
import { ListCard } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';
import type { RuleField, RuleSection, RuleSectionId } from '../common/rules/RuleSection';
import { CanastasToGoOutRow, RedThreesRequireCanastaRow } from './ChoiceRows';
import { NumberRuleRow } from './NumberRuleRow';
import type { RuleEditor } from './RuleEditor';

/** The choice of variant and its target. */
export function VariantSection({ targetField, editor }: { targetField: RuleField; editor: RuleEditor }) {
  const { t } = useI18n();
  const { rules, otherRules, setVariant } = editor.form;
  const title = t('houseRules.game');
  return (
    <Section title={title}>
      <SegmentedControl
        label={title}
        segments={VARIANTS.map((variant) => ({ value: variant, label: t(`variants.${variant}`) }))}
        value={rules.variant}
        onChange={setVariant}
      />
      {!editor.isLocked && hasHouseRules(otherRules) && (
        <Notice
          tone="info"
          message={t('houseRules.onlyChosenGameSaved', { variant: t(`variants.${otherRules.variant}`) })}
        />
      )}
      <ListCard>
        <NumberRuleRow field={targetField} sectionTitle={title} editor={editor} />
      </ListCard>
    </Section>
  );
}

function getFootnote(sectionId: RuleSectionId, variant: Variant, t: TFunction): string | undefined {
  if (sectionId === 'canastas' && variant === 'classic') return t('houseRules.wildCanastaFootnote');
  if (sectionId === 'penalties') return t('houseRules.penaltiesFootnote');
  return undefined;
}

export function ValuesSection({ section, editor }: { section: RuleSection; editor: RuleEditor }) {
  const { t } = useI18n();
  const { rules } = editor.form;
  const title = t(`rules.sections.${section.id}`);
  return (
    <Section title={title} footnote={getFootnote(section.id, rules.variant, t)}>
      <ListCard>
        {section.fields.map((field) => (
          <NumberRuleRow key={field.path} field={field} sectionTitle={title} editor={editor} />
        ))}
        {section.id === 'threes' && rules.variant === 'classic' && (
          <RedThreesRequireCanastaRow rules={rules} editor={editor} />
        )}
        {section.id === 'goingOut' && <CanastasToGoOutRow editor={editor} />}
      </ListCard>
    </Section>
  );
}
