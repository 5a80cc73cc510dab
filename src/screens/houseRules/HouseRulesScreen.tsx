import Check from 'lucide-react-native/icons/check';
import Crown from 'lucide-react-native/icons/crown';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { hasHouseRules } from '../../domain/ruleSet';
import { RULE_RANGES } from '../../domain/validateRules';
import { useI18n } from '../../i18n/I18nContext';
import { useServices } from '../../services/ServicesContext';
import type { ActionError } from '../../store/AppActions';
import { selectCurrentGroup, selectIsPro } from '../../store/selectors';
import { useActions, useAppState } from '../../store/StoreContext';
import { BackButton } from '../../ui/BackButton';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { useGoBack } from '../../ui/useGoBack';
import { useDiscardGuard } from '../common/useDiscardGuard';
import { describeActionError } from '../common/describeActionError';
import { describeRuleSections } from '../common/rules/describeRuleSections';
import type { RuleField } from '../common/rules/RuleSection';
import { useAppNavigation } from '../common/useAppNavigation';
import { useAsyncAction } from '../common/useAsyncAction';
import { VariantSection, ValuesSection } from './EditorSections';
import type { RuleEditor } from './RuleEditor';
import { useRowScrolling } from './useRowScrolling';
import { useRulesForm } from './useRulesForm';
import { ScreenFooter } from '../../ui/ScreenFooter';

export function HouseRulesScreen() {
  const { t } = useI18n();
  const { device } = useServices();
  const navigation = useAppNavigation();
  const { setGroupRules } = useActions();
  const group = useAppState(selectCurrentGroup);
  const isLocked = !useAppState(selectIsPro);
  const form = useRulesForm(group.rules);
  const { scrollViewProps, contentRef, rowTracker } = useRowScrolling();
  const goBack = useGoBack();
  const allowLeaving = useDiscardGuard(form.hasChanges && !isLocked, t('common.discardChangesTitle'));
  const [saveError, setSaveError] = useState<ActionError | null>(null);

  const editor: RuleEditor = { form, rowTracker, isLocked };
  const targetField: RuleField = { path: 'target', range: RULE_RANGES.target, label: t('rules.target') };
  const sections = describeRuleSections(form.rules, t);

  function revealFirstError(invalidPaths: readonly string[]) {
    const fields = [targetField, ...sections.flatMap((section) => section.fields)];
    const firstInvalidField = fields.find(({ path }) => invalidPaths.includes(path));
    // A field shows its error once it loses focus.
    Keyboard.dismiss();
    if (firstInvalidField) rowTracker.trackRow(firstInvalidField.path);
  }

  const saveRules = useAsyncAction(async () => {
    setSaveError(null);
    const result = await setGroupRules(group.id, form.rules);
    if (result.ok) {
      allowLeaving();
      goBack();
      return;
    }
    setSaveError(result.error);
    device.playHaptic('error');
    if (result.error.code === 'invalidRules') revealFirstError(result.error.paths);
  });
  const isErrorCorrected = saveError?.code === 'invalidRules' && form.invalidPaths.length === 0;

  const footer = (
    <ScreenFooter>
      {saveError && !isErrorCorrected && <Notice tone="error" message={describeActionError(saveError, t)} />}
      {isLocked ? (
        <Button label={t('houseRules.unlock')} icon={Crown} onPress={() => navigation.navigate('Pro')} />
      ) : (
        <Button
          label={t('houseRules.save')}
          icon={Check}
          isBusy={saveRules.isPending}
          onPress={() => saveRules.run()}
        />
      )}
    </ScreenFooter>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('houseRules.title')} subtitle={group.name} left={<BackButton />} />}
      footer={footer}
      scrollViewProps={scrollViewProps}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <Notice tone="info" message={isLocked ? t('houseRules.locked') : t('houseRules.newGamesOnly')} />
        <VariantSection targetField={targetField} editor={editor} />
        {sections.map((section) => (
          <ValuesSection key={section.id} section={section} editor={editor} />
        ))}
        {!isLocked && (
          <Button
            variant="secondary"
            label={t('houseRules.reset')}
            icon={RotateCcw}
            isDisabled={!hasHouseRules(form.rules)}
            onPress={form.resetRules}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12 },
});
