import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { MiniCard, type CardFace } from '../../../ui/cards/MiniCard';
import { BUTTON_HEIGHT } from '../../../ui/theme/metrics';

/** The narrowest label at the default text size. With less room, the value continues on the next line. */
const MIN_LABEL_WIDTH = 140;

export interface RuleRowProps extends ComponentProps<typeof View> {
  label: string;
  hint?: string;
  faces?: readonly CardFace[];
  /** Marks a value that differs from its default. */
  changeNote?: string;
  /** Shown across the row under the label and the value. */
  detail?: ReactNode;
}

/** A rule's name in a `ListCard`. `children` is its value or its control. */
export function RuleRow({ label, hint, faces, changeNote, detail, children, ...viewProps }: RuleRowProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row} {...viewProps}>
      <View style={styles.line}>
        <View style={[styles.description, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>
          {faces && (
            <View style={styles.faces}>
              {faces.map((face, index) => (
                <MiniCard key={index} {...face} width={faces.length === 1 ? 26 : 22} />
              ))}
            </View>
          )}
          <View style={styles.texts}>
            <AppText>{label}</AppText>
            {hint !== undefined && (
              <AppText variant="caption" color="textMuted">
                {hint}
              </AppText>
            )}
            {changeNote !== undefined && (
              <AppText variant="caption" color="teamB">
                {changeNote}
              </AppText>
            )}
          </View>
        </View>
        {children}
      </View>
      {detail}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: BUTTON_HEIGHT,
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 12,
    rowGap: 4,
  },
  description: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 12 },
  faces: { flexDirection: 'row', gap: 2 },
  texts: { flex: 1 },
});
