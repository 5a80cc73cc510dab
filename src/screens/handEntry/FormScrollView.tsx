import {
  createContext,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type PropsWithChildren,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { TeamHandField } from '../../domain/teamHand';
import { CONTENT_COLUMN } from '../../ui/theme/metrics';
import { useHandForm } from './HandFormContext';

type RowMap = Map<TeamHandField, ComponentRef<typeof View>>;

const RowsContext = createContext<RowMap | null>(null);

/** Marks `children` as the row of `fields`, so that `FormScrollView` can scroll to it. */
export function ScrollTarget({ fields, children }: PropsWithChildren<{ fields: readonly TeamHandField[] }>) {
  const rows = use(RowsContext);

  function registerRow(row: ComponentRef<typeof View>) {
    for (const field of fields) rows?.set(field, row);
    return () => fields.forEach((field) => rows?.delete(field));
  }

  return (
    <View ref={registerRow} collapsable={false}>
      {children}
    </View>
  );
}

function measureTop(row: ComponentRef<typeof View>, container: ComponentRef<typeof View>): Promise<number> {
  return new Promise((resolve) => row.measureLayout(container, (_left, top) => resolve(top)));
}

/** Scrolls the focused field, or else the first of the form's `revealedFields`, as far to the top as it goes. */
export function FormScrollView({ children }: PropsWithChildren) {
  const { store } = useHandForm();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ComponentRef<typeof View>>(null);
  const [rows] = useState<RowMap>(() => new Map());

  const scrollToFields = useCallback(async () => {
    const { focus, revealedFields } = store.getState();
    const content = contentRef.current;
    const targetRows = (focus ? [focus.field] : revealedFields).flatMap((field) => rows.get(field) ?? []);
    if (!content || targetRows.length === 0) return;
    const tops = await Promise.all(targetRows.map((row) => measureTop(row, content)));
    scrollViewRef.current?.scrollTo({ y: Math.min(...tops) });
  }, [store, rows]);

  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        const hasNewRequest =
          state.revealedFields !== previousState.revealedFields && state.revealedFields.length > 0;
        if (hasNewRequest) void scrollToFields();
      }),
    [store, scrollToFields],
  );

  // The keypad and the error messages change the layout after the request.
  const handleResize = () => void scrollToFields();

  return (
    <ScrollView ref={scrollViewRef} onLayout={handleResize} onContentSizeChange={handleResize}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <RowsContext value={rows}>{children}</RowsContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, gap: 4, paddingBottom: 4 },
});
