import Scale from 'lucide-react-native/icons/scale';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getHandIndex, findHand, type Hand } from '../../domain/game';
import { hasDraftChanges } from '../../domain/handDraft';
import { useI18n } from '../../i18n/I18nContext';
import type { ScreenProps } from '../../navigation/routes';
import { useAppStore } from '../../store/StoreContext';
import { IconButton } from '../../ui/IconButton';
import { Menu, MenuButton } from '../../ui/Menu';
import { ScreenFrame } from '../../ui/ScreenFrame';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { TeamColumns } from '../../ui/TeamColumns';
import { TextButton } from '../../ui/TextButton';
import { CONTENT_COLUMN } from '../../ui/theme/metrics';
import { useDeleteHand } from '../common/useDeleteHand';
import { useDialogs } from '../common/useDialogs';
import { useGameSnapshot } from '../common/useGameSnapshot';
import { useGoBack } from '../../ui/useGoBack';
import { useLeaveGuard } from '../common/useLeaveGuard';
import { useScoringGuideMenuItem } from '../common/useScoringGuideMenuItem';
import { AdjustmentRow } from './AdjustmentRow';
import { ClassicForm } from './ClassicForm';
import { createHandForm } from './createHandForm';
import { FormScrollView } from './FormScrollView';
import { HandFormContext, useHandForm, useHandFormState } from './HandFormContext';
import { LiveTotal } from './LiveTotal';
import { ModernAmericanForm } from './ModernAmericanForm';
import { SaveArea } from './SaveArea';
import { useOpenAdjustments } from './useOpenAdjustments';
import { DeckTotalWarning } from './DeckTotalWarning';

/** Discards the draft when the screen is left, after a confirmation if it has changes. */
function useDraftGuard(isNewHand: boolean) {
  const { t } = useI18n();
  const store = useAppStore();
  const { game } = useHandForm();
  const { confirmDiscard } = useDialogs();

  useLeaveGuard(true, async () => {
    const draft = store.getState().draftsByGameId[game.id];
    const title = isNewHand ? t('handEntry.discardTitle') : t('common.discardChangesTitle');
    if (draft && hasDraftChanges(draft, game) && !(await confirmDiscard(title))) return false;
    store.actions.discardDraft(game.id);
    return true;
  });
}

function HandEntryContent() {
  const { t } = useI18n();
  const { game } = useHandForm();
  const goBack = useGoBack();
  const deleteHand = useDeleteHand();
  const openAdjustments = useOpenAdjustments();
  const handId = useHandFormState(({ draft }) => draft.handId);
  const existingHand = findHand(game, handId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const rules = game.rulesSnapshot;
  useDraftGuard(!existingHand);

  async function deleteAndClose(hand: Hand) {
    if (await deleteHand(hand)) goBack();
  }

  const menuItems = [
    { label: t('scoreLines.adjustmentPoints'), icon: Scale, onPress: () => openAdjustments(0) },
    useScoringGuideMenuItem(game.id),
  ];

  return (
    <ScreenFrame>
      <ScreenHeader
        title={t('handEntry.title', { number: getHandIndex(game, handId) + 1 })}
        left={<TextButton label={t('common.cancel')} onPress={goBack} />}
        right={
          <>
            {existingHand && (
              <IconButton
                label={t('scoreboard.deleteHand')}
                icon={Trash2}
                color="danger"
                size={22}
                onPress={() => void deleteAndClose(existingHand)}
              />
            )}
            <MenuButton onPress={() => setIsMenuOpen(true)} />
          </>
        }
      />
      <View style={styles.totals}>
        <TeamColumns>{(teamIndex) => <LiveTotal teamIndex={teamIndex} />}</TeamColumns>
      </View>
      <FormScrollView>
        {rules.variant === 'classic' ? <ClassicForm rules={rules} /> : <ModernAmericanForm rules={rules} />}
        <AdjustmentRow />
        <DeckTotalWarning />
      </FormScrollView>
      <SaveArea onSaved={goBack} />
      {isMenuOpen && <Menu items={menuItems} onClose={() => setIsMenuOpen(false)} />}
    </ScreenFrame>
  );
}

export function HandEntryScreen({ route }: ScreenProps<'HandEntry'>) {
  const appStore = useAppStore();
  const game = useGameSnapshot(route.params.gameId);
  const [form] = useState(() => createHandForm(appStore, game));
  useEffect(() => form.subscribeToDraft(), [form]);

  return (
    <HandFormContext value={form}>
      <HandEntryContent />
    </HandFormContext>
  );
}

const styles = StyleSheet.create({
  totals: { ...CONTENT_COLUMN, paddingBottom: 6 },
});
