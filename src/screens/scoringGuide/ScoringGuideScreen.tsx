import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasHouseRules, type RuleSet } from '../../domain/ruleSet';
import { STANDARD_PENALTIES } from '../../domain/sharedTeamHand';
import { useI18n } from '../../i18n/I18nContext';
import type { ScreenProps } from '../../navigation/routes';
import { selectActiveGame, selectGame, selectNewGameRules } from '../../store/selectors';
import { useAppState } from '../../store/StoreContext';
import { AppText } from '../../ui/AppText';
import { BackButton } from '../../ui/BackButton';
import { BrandHeader } from '../../ui/BrandHeader';
import { ListCard } from '../../ui/Card';
import { HeroPanel } from '../../ui/HeroPanel';
import { ScoreText } from '../../ui/ScoreText';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { useContentWidth } from '../../ui/useContentWidth';
import { describeRuleSections } from '../common/rules/describeRuleSections';
import { RuleValueRow } from '../common/rules/RuleValueRow';
import { GuideSection } from './GuideSection';
import { SignTable } from './SignTable';

function TargetPanel({ rules }: { rules: RuleSet }) {
  const { t, formatNumber } = useI18n();
  const contentWidth = useContentWidth();
  const variant = t(`variants.${rules.variant}`);
  return (
    <HeroPanel>
      <View accessible style={styles.target}>
        <AppText variant="heading" color="teamB" align="center">
          {hasHouseRules(rules) ? t('guide.withHouseRules', { variant }) : variant}
        </AppText>
        <ScoreText size={50} maxWidth={contentWidth}>
          {formatNumber(rules.target)}
        </ScoreText>
        <AppText variant="secondary" color="textMuted" align="center">
          {t('guide.targetCaption')}
        </AppText>
      </View>
    </HeroPanel>
  );
}

export function ScoringGuideScreen({ route }: ScreenProps<'ScoringGuide'>) {
  const { t } = useI18n();
  const gameId = route.params?.gameId;
  const game = useAppState((state) =>
    gameId === undefined ? selectActiveGame(state) : selectGame(state, gameId),
  );
  const newGameRules = useAppState(selectNewGameRules);
  const rules = game?.rulesSnapshot ?? newGameRules;
  const subtitle = game ? t('guide.forThisGame') : t('guide.forNextGame');

  return (
    <Screen
      header={<BrandHeader title={t('guide.title')} subtitle={subtitle} left={<BackButton />} />}
      hero={<TargetPanel rules={rules} />}
    >
      {describeRuleSections(rules, t).map((section) => (
        <Fragment key={section.id}>
          <GuideSection section={section} rules={rules} />
          {section.id === 'threes' && rules.variant === 'modernAmerican' && <SignTable />}
        </Fragment>
      ))}
      <Section title={t('guide.usualPenalties')}>
        <ListCard>
          {STANDARD_PENALTIES.map(({ kind, points }) => (
            <RuleValueRow key={kind} label={t(`adjustments.${kind}`)} value={points} />
          ))}
        </ListCard>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', paddingTop: 4 },
});
