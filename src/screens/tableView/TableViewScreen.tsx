import FlipVertical2 from 'lucide-react-native/icons/flip-vertical-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useI18n } from '../../i18n/I18nContext';
import type { ScreenProps } from '../../navigation/routes';
import { BrandPanel } from '../../ui/BrandPanel';
import { IconButton } from '../../ui/IconButton';
import { LightStatusBar } from '../../ui/LightStatusBar';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { useBottomPadding } from '../../ui/useBottomPadding';
import { useGameSnapshot } from '../common/useGameSnapshot';
import { useKeepAwakeWhileFocused } from '../common/useKeepAwakeWhileFocused';
import { DealerPill } from './DealerPill';
import { TableHalf } from './TableHalf';
import { CloseButton } from '../../ui/CloseButton';

export function TableViewScreen({ route }: ScreenProps<'TableView'>) {
  const { t } = useI18n();
  const game = useGameSnapshot(route.params.gameId);
  const paddingBottom = useBottomPadding();
  const [isTopRotated, setIsTopRotated] = useState(false);
  useKeepAwakeWhileFocused();

  return (
    <BrandPanel style={[styles.screen, { paddingBottom }]}>
      <LightStatusBar />
      <ScreenHeader
        left={<CloseButton />}
        right={
          <IconButton
            label={t('scoreboard.turnHalf')}
            icon={FlipVertical2}
            isSelected={isTopRotated}
            onPress={() => setIsTopRotated(!isTopRotated)}
          />
        }
      />
      <View style={[styles.half, isTopRotated && styles.rotated]}>
        {isTopRotated && <DealerPill game={game} />}
        <TableHalf game={game} teamIndex={0} />
      </View>
      <View style={styles.half}>
        <DealerPill game={game} />
        <TableHalf game={game} teamIndex={1} />
      </View>
    </BrandPanel>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  half: { flexGrow: 1, flexShrink: 1, paddingTop: 4, paddingHorizontal: 16 },
  rotated: { transform: [{ rotate: '180deg' }] },
});
