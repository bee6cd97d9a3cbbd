import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { Row } from '../../../components/Layout';
import { ScrollArea } from '../../../components/ScrollArea';
import { SegmentedTabs } from '../../../components/SegmentedTabs';
import { spacing, useIsWideScreen } from '../../../theme';

const PANES = ['write', 'preview'] as const;
export type Pane = (typeof PANES)[number];

interface EditorPanesProps extends Record<Pane, ReactNode> {
  /** The pane that a narrow screen shows. A wide screen shows both. */
  activePane: Pane;
  onChangePane: (pane: Pane) => void;
  writeScrollRef: Ref<ScrollView>;
}

export function EditorPanes({
  activePane,
  onChangePane,
  writeScrollRef,
  ...contents
}: EditorPanesProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWideScreen();
  const tabs = PANES.map(value => ({ value, label: t(`questions.editor.${value}`) }));
  return (
    <>
      {!isWide && <SegmentedTabs options={tabs} value={activePane} onChange={onChangePane} />}
      <Row align="stretch" gap="lg" grow>
        {PANES.map(pane => (
          // A hidden pane stays mounted, so that its fields stay registered with the form.
          <View key={pane} style={[styles.pane, !isWide && pane !== activePane && styles.hidden]}>
            <ScrollArea
              ref={pane === 'write' ? writeScrollRef : undefined}
              contentContainerStyle={styles.content}
            >
              {contents[pane]}
            </ScrollArea>
          </View>
        ))}
      </Row>
    </>
  );
}

// The inset leaves room for the shadows of cards.
const styles = StyleSheet.create({
  pane: { flex: 1, marginHorizontal: -spacing.xs },
  content: { gap: spacing.gap, padding: spacing.xs },
  hidden: { display: 'none' },
});
