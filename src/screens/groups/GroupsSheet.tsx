import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { useI18n } from '../../i18n/I18nContext';
import { selectIsPro } from '../../store/selectors';
import { useAppState } from '../../store/StoreContext';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { AllGamesGate } from '../common/AllGamesGate';
import { useAppNavigation } from '../common/useAppNavigation';
import { GroupList } from './GroupList';
import { CloseButton } from '../../ui/CloseButton';
import { ScreenFooter } from '../../ui/ScreenFooter';

export function GroupsSheet() {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const isPro = useAppState(selectIsPro);

  function openGroupCreation() {
    if (isPro) navigation.replace('GroupName');
    else navigation.replace('Pro', { destination: 'GroupName' });
  }

  return (
    <Sheet
      title={t('groups.title')}
      action={<CloseButton />}
      footer={
        <ScreenFooter>
          <Button
            label={t(isPro ? 'groups.create' : 'groups.createWithPro')}
            icon={isPro ? Plus : Lock}
            variant="secondary"
            onPress={openGroupCreation}
          />
        </ScreenFooter>
      }
    >
      <AppText variant="secondary" color="textMuted">
        {t('groups.description')}
      </AppText>
      <AllGamesGate>
        <GroupList />
      </AllGamesGate>
    </Sheet>
  );
}
