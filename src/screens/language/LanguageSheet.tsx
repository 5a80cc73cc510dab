import { useLocales } from 'expo-localization';
import { LANGUAGES, type LanguageSetting } from '../../domain/profile';
import { useI18n } from '../../i18n/I18nContext';
import { resolveLocale } from '../../i18n/resolveLocale';
import { selectSettings } from '../../store/selectors';
import { useActions, useAppState } from '../../store/StoreContext';
import { ListCard } from '../../ui/Card';
import { OptionRow } from '../../ui/OptionRow';
import { Sheet } from '../../ui/Sheet';
import { useGoBack } from '../../ui/useGoBack';
import { useAsyncAction } from '../common/useAsyncAction';
import { useDialogs } from '../common/useDialogs';
import { LANGUAGE_NAMES } from './languageNames';
import { CloseButton } from '../../ui/CloseButton';

export function LanguageSheet() {
  const { t } = useI18n();
  const goBack = useGoBack();
  const { setLanguage } = useActions();
  const { reportFailure } = useDialogs();
  const languageSetting = useAppState((state) => selectSettings(state).language);
  const automaticLanguage = resolveLocale('auto', useLocales()).language;

  const selectLanguage = useAsyncAction(async (language: LanguageSetting) => {
    const result = await setLanguage(language);
    reportFailure(result);
    if (result.ok) goBack();
  });

  return (
    <Sheet title={t('settings.language')} action={<CloseButton />}>
      <ListCard>
        <OptionRow
          title={t('settings.automaticLanguage')}
          subtitle={t('settings.automaticLanguageHint', { language: LANGUAGE_NAMES[automaticLanguage] })}
          isChecked={languageSetting === 'auto'}
          onPress={() => selectLanguage.run('auto')}
        />
        {LANGUAGES.map((language) => (
          <OptionRow
            key={language}
            title={LANGUAGE_NAMES[language]}
            isChecked={languageSetting === language}
            onPress={() => selectLanguage.run(language)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
