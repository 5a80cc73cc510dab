import { useState, type PropsWithChildren, type ReactNode } from 'react';
import type { Game } from '../../../domain/game';
import { useI18n } from '../../../i18n/I18nContext';
import { selectCurrentGroup } from '../../../store/selectors';
import { useAppState } from '../../../store/StoreContext';
import { BrandHeader } from '../../../ui/BrandHeader';
import { HeroPanel } from '../../../ui/HeroPanel';
import { Menu, MenuButton, type MenuItem } from '../../../ui/Menu';
import { Screen } from '../../../ui/Screen';
import { describeRules } from '../describeRules';

type GameScreenProps = PropsWithChildren<{
  game: Game;
  headerLeft: ReactNode;
  hero: ReactNode;
  menuItems: readonly MenuItem[];
  footer?: ReactNode;
  overlay?: ReactNode;
}>;

/** The frame of a live or finished scoreboard. */
export function GameScreen({
  game,
  headerLeft,
  hero,
  menuItems,
  footer,
  overlay,
  children,
}: GameScreenProps) {
  const { t } = useI18n();
  const groupName = useAppState((state) => selectCurrentGroup(state).name);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <Screen
      header={
        <BrandHeader
          title={groupName}
          subtitle={describeRules(game.rulesSnapshot, t)}
          left={headerLeft}
          right={<MenuButton onPress={() => setIsMenuOpen(true)} />}
        />
      }
      hero={<HeroPanel>{hero}</HeroPanel>}
      footer={footer}
      overlay={
        <>
          {overlay}
          {isMenuOpen && <Menu items={menuItems} onClose={() => setIsMenuOpen(false)} />}
        </>
      }
    >
      {children}
    </Screen>
  );
}
