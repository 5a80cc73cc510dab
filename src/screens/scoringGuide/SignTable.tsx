import { StyleSheet, View } from 'react-native';
import { useI18n } from '../../i18n/I18nContext';
import { AppText } from '../../ui/AppText';
import { ListCard } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { MIN_TOUCH_SIZE } from '../../ui/theme/metrics';
import { MAX_CONTROL_FONT_SCALE } from '../../ui/theme/typography';

const SIGN_COLORS = { subtracted: 'danger', notCounted: 'textMuted', added: 'primary' } as const;

type Sign = keyof typeof SIGN_COLORS;

function SignRow({ canastas, threes, melds }: { canastas: string; threes: Sign; melds: Sign }) {
  const { t } = useI18n();
  const accessibleName = t('guide.signs.row', {
    canastas,
    threes: t(`guide.signs.${threes}`),
    melds: t(`guide.signs.${melds}`),
  });
  return (
    <View accessible aria-label={accessibleName} style={styles.row}>
      <AppText variant="secondary" {...CELL_PROPS}>
        {canastas}
      </AppText>
      {[threes, melds].map((sign, index) => (
        <AppText key={index} variant="secondaryStrong" color={SIGN_COLORS[sign]} {...CELL_PROPS}>
          {t(`guide.signs.${sign}`)}
        </AppText>
      ))}
    </View>
  );
}

/** How a Modern American team's canasta count changes the sign of its threes and melds. */
export function SignTable() {
  const { t, formatNumber } = useI18n();
  const columnTitles = [t('rules.sections.canastas'), t('rules.sections.threes'), t('guide.signs.melds')];
  return (
    <Section title={t('guide.signs.title')}>
      <ListCard>
        <View aria-hidden style={styles.row}>
          {columnTitles.map((title) => (
            <AppText key={title} variant="label" {...CELL_PROPS}>
              {title}
            </AppText>
          ))}
        </View>
        <SignRow canastas={formatNumber(0)} threes="subtracted" melds="subtracted" />
        <SignRow canastas={formatNumber(1)} threes="notCounted" melds="added" />
        <SignRow canastas={t('guide.signs.twoOrMore')} threes="added" melds="added" />
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  cell: { flexGrow: 1, flexBasis: 0 },
});

const CELL_PROPS = { maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE, style: styles.cell };
