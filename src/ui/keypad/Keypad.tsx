import { useIsFocused } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Delete from 'lucide-react-native/icons/delete';
import Diff from 'lucide-react-native/icons/diff';
import Plus from 'lucide-react-native/icons/plus';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useI18n } from '../../i18n/I18nContext';
import { AppText } from '../AppText';
import { CONTENT_COLUMN, RADII } from '../theme/metrics';
import { useColors } from '../theme/ThemeContext';
import { MAX_CONTROL_FONT_SCALE } from '../theme/typography';
import { Touchable } from '../Touchable';
import { useAndroidBackHandler } from '../useAndroidBackHandler';
import { useBottomPadding } from '../useBottomPadding';
import type { DigitKey, KeypadKey } from './numberInput';

const KEY_HEIGHT = 48;
const KEY_MARGIN = 3;

type KeyProps = PropsWithChildren<{ label: string; onPress: () => void; isPrimary?: boolean }>;

function Key({ label, onPress, isPrimary = false, children }: KeyProps) {
  const colors = useColors();
  return (
    <View style={isPrimary ? styles.doubleCell : styles.cell}>
      <Touchable
        label={label}
        hasHaptic
        hitSlop={KEY_MARGIN}
        onPress={onPress}
        style={[styles.key, { backgroundColor: isPrimary ? colors.primary : colors.surface }]}
      >
        {children}
      </Touchable>
    </View>
  );
}

function IconKey({ icon: Icon, ...keyProps }: KeyProps & { icon: LucideIcon }) {
  const colors = useColors();
  return (
    <Key {...keyProps}>
      <Icon size={22} color={colors.text} />
    </Key>
  );
}

function ActionKey(keyProps: KeyProps) {
  return (
    <Key {...keyProps}>
      <AppText
        variant={keyProps.isPrimary ? 'heading' : 'label'}
        color={keyProps.isPrimary ? 'onPrimary' : 'primary'}
        align="center"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {keyProps.label}
      </AppText>
    </Key>
  );
}

interface KeypadProps {
  operator: 'plus' | 'sign';
  onPressKey: (key: KeypadKey) => void;
  onNext: () => void;
  onHide: () => void;
  /** The screen's main action, which the keypad covers. */
  submitLabel: string;
  onSubmit: () => void;
}

export function Keypad({ operator, onPressKey, onNext, onHide, submitLabel, onSubmit }: KeypadProps) {
  const { t } = useI18n();
  const colors = useColors();
  const paddingBottom = useBottomPadding() - KEY_MARGIN;
  useAndroidBackHandler(useIsFocused(), onHide);

  function renderDigitKeys(...digits: DigitKey[]) {
    return digits.map((digit) => (
      <Key key={digit} label={digit} onPress={() => onPressKey(digit)}>
        <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} style={styles.digit}>
          {digit}
        </AppText>
      </Key>
    ));
  }

  return (
    <View style={{ backgroundColor: colors.surfaceMuted, paddingBottom }}>
      <View style={styles.grid}>
        {renderDigitKeys('1', '2', '3')}
        <IconKey label={t('keypad.backspace')} icon={Delete} onPress={() => onPressKey('backspace')} />
        {renderDigitKeys('4', '5', '6')}
        <IconKey
          label={t(`keypad.${operator}`)}
          icon={operator === 'plus' ? Plus : Diff}
          onPress={() => onPressKey(operator)}
        />
        {renderDigitKeys('7', '8', '9')}
        <ActionKey label={t('keypad.next')} onPress={onNext} />
        <IconKey label={t('keypad.hide')} icon={ChevronDown} onPress={onHide} />
        {renderDigitKeys('0')}
        <ActionKey label={submitLabel} onPress={onSubmit} isPrimary />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { ...CONTENT_COLUMN, flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 5, paddingTop: 5 },
  cell: { width: '25%', padding: KEY_MARGIN },
  doubleCell: { width: '50%', padding: KEY_MARGIN },
  key: {
    flexGrow: 1,
    minHeight: KEY_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
  digit: { fontSize: 24, lineHeight: 30 },
});
