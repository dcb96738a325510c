import { FlashList } from '@shopify/flash-list';
import { DateTime } from 'luxon';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LogEntry } from '../../common/log';
import { useRuntime } from '../../runtime/context';
import { useObservable } from '../../runtime/hooks';
import {
  Button,
  ButtonRow,
  EmptyState,
  Screen,
  Section,
  SectionTitle,
  SPACING,
  Surface,
  Text,
  useOverlays,
} from '../../ui';
import { createConnectionReport, describeEnvironment } from './connection-report';

function LogRow({ entry }: { entry: LogEntry }): ReactNode {
  const { locale } = useRuntime().platform.device.info;
  return (
    <Surface style={styles.entry}>
      <Text variant="caption" isSecondary>
        {DateTime.fromMillis(entry.timeMs, { locale }).toLocaleString(DateTime.DATETIME_MED_WITH_SECONDS)}
      </Text>
      <Text variant="state" selectable>
        {entry.message}
      </Text>
    </Surface>
  );
}

export function ConnectionLogScreen(): ReactNode {
  const runtime = useRuntime();
  const { runReportingErrors } = useOverlays();
  const entries = useObservable(runtime.log.entries);
  const { settings } = runtime.platform;

  function shareReport(share: (text: string) => Promise<void>): void {
    void runReportingErrors(async () => share(await createConnectionReport(runtime)));
  }

  const shareFile = (text: string): Promise<void> =>
    settings.shareFile({ name: 'connection-log.txt', mimeType: 'text/plain', text });
  const footer = (
    <ButtonRow>
      <Button
        isLarge
        isEqualWidth
        variant="tonal"
        label="Share text"
        onPress={() => shareReport((text) => settings.shareText(text))}
      />
      <Button isLarge isEqualWidth label="Share file" onPress={() => shareReport(shareFile)} />
    </ButtonRow>
  );
  const header = (
    <View style={styles.header}>
      <Section isPadded footnote="What you share has no tokens, keys, header values or saved remote addresses.">
        <Text variant="state" selectable>
          {describeEnvironment(runtime).join('\n')}
        </Text>
      </Section>
      {entries.length > 0 && <SectionTitle>Since the app started</SectionTitle>}
    </View>
  );
  return (
    <Screen title="Connection log" isScrollable={false} footer={footer}>
      <FlashList
        data={[...entries].reverse()}
        renderItem={({ item }) => <LogRow entry={item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon="text-box-outline"
            title="Nothing logged"
            message="Connections and their errors appear here."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.margin, paddingTop: 4 },
  header: { gap: SPACING.sectionGap, paddingBottom: SPACING.gap },
  entry: { paddingHorizontal: SPACING.margin, paddingVertical: 12, marginBottom: SPACING.gap, gap: 2 },
});
