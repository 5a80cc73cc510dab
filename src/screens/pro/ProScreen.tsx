import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { useI18n } from '../../i18n/I18nContext';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { selectIsPro } from '../../store/selectors';
import { useAppState } from '../../store/StoreContext';
import { AppText } from '../../ui/AppText';
import { BrandHeader } from '../../ui/BrandHeader';
import { Button } from '../../ui/Button';
import { CardFan } from '../../ui/cards/CardFan';
import { HeroPanel } from '../../ui/HeroPanel';
import { Screen } from '../../ui/Screen';
import { MAX_CONTROL_FONT_SCALE } from '../../ui/theme/typography';
import { useContentWidth } from '../../ui/useContentWidth';
import { useAppNavigation } from '../common/useAppNavigation';
import { BenefitList } from './BenefitList';
import { PurchaseControls } from './PurchaseControls';
import { useGoBack } from '../../ui/useGoBack';
import { CloseButton } from '../../ui/CloseButton';
import { ScreenFooter } from '../../ui/ScreenFooter';

/** The fan shrinks on a short screen, which leaves room for the benefits. */
const FAN_WIDTH_PER_WINDOW_HEIGHT = 0.23;

function ProHero({ isUnlocked }: { isUnlocked: boolean }) {
  const { t } = useI18n();
  const fanWidth = Math.min(useWindowDimensions().height * FAN_WIDTH_PER_WINDOW_HEIGHT, useContentWidth());
  return (
    <HeroPanel>
      <CardFan width={fanWidth} />
      <View>
        <AppText role="heading" variant="largeTitle" align="center">
          {t('pro.title')}
        </AppText>
        <AppText color={isUnlocked ? 'teamB' : 'textMuted'} align="center">
          {isUnlocked ? t('pro.unlocked') : t('pro.tagline')}
        </AppText>
      </View>
    </HeroPanel>
  );
}

export function ProScreen({ route }: ScreenProps<'Pro'>) {
  const { t } = useI18n();
  const { device } = useServices();
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const isUnlocked = useAppState(selectIsPro);
  const [wasUnlockedOnOpen] = useState(isUnlocked);
  // With large text, a fixed footer would cover a small screen.
  const isFooterFixed = useWindowDimensions().fontScale <= MAX_CONTROL_FONT_SCALE;

  function leaveScreen() {
    const destination = route.params?.destination;
    // `popTo` replaces this screen when the destination is not in the stack.
    if (destination) navigation.popTo(destination);
    else goBack();
  }

  const completeUnlock = useEffectEvent(() => {
    device.playHaptic('success');
    AccessibilityInfo.announceForAccessibility(t('pro.outcomes.unlocked'));
    if (navigation.isFocused()) leaveScreen();
  });

  // Observing the state covers a purchase, a restore and an approval that arrives later.
  useEffect(() => {
    if (isUnlocked && !wasUnlockedOnOpen) completeUnlock();
  }, [isUnlocked, wasUnlockedOnOpen]);

  const controls = isUnlocked ? (
    <Button label={t('common.done')} onPress={leaveScreen} />
  ) : (
    <PurchaseControls />
  );

  return (
    <Screen
      header={<BrandHeader left={<CloseButton />} />}
      hero={<ProHero isUnlocked={isUnlocked} />}
      footer={isFooterFixed && <ScreenFooter>{controls}</ScreenFooter>}
    >
      <BenefitList isUnlocked={isUnlocked} />
      {!isFooterFixed && controls}
    </Screen>
  );
}
