import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import type { WidgetItem } from '../../platform/widgets';
import { addAlpha, Icon, RADIUS, SPACING, Text, useTheme } from '../../ui';
import type { BindingItem } from '../bindings/service';
import type { WidgetBindingKind } from './service';

export interface WidgetViewProps {
  kind: WidgetBindingKind;
  item: WidgetItem;
}

function useItemColors({ kind, item }: WidgetViewProps): { fill: string; text: string; detail: string } {
  const { colors } = useTheme();
  // The system draws a quick-settings tile in two colours of its own.
  if (kind === 'qsTile' && item.isActive)
    return { fill: colors.primary, text: colors.onPrimary, detail: colors.onPrimary };
  if (kind === 'qsTile' || item.tone === 'neutral')
    return { fill: colors.card, text: colors.text, detail: colors.secondaryText };
  const { fill, text } = colors.tones[item.tone];
  return { fill, text, detail: text };
}

/** Draws a snapshot item as `WidgetViews.kt` and the system's quick settings do. */
export function WidgetView({ kind, item }: WidgetViewProps): ReactNode {
  const { outline } = useTheme();
  const { fill, text, detail } = useItemColors({ kind, item });
  const isSensor = kind === 'sensorWidget';
  const isQsTile = kind === 'qsTile';
  return (
    <View style={[styles.card, isQsTile && styles.qsTile, { backgroundColor: fill }, outline]}>
      <View style={[styles.icon, !isQsTile && { backgroundColor: addAlpha(detail, 0.12) }]}>
        {item.status === 'pending' ? (
          <ActivityIndicator size={20} color={detail} />
        ) : (
          <Icon name={item.icon} size={22} color={detail} />
        )}
      </View>
      <View style={styles.texts}>
        <Text
          variant={isSensor ? 'appBar' : 'name'}
          color={isSensor && item.status === 'stale' ? detail : text}
          numberOfLines={1}
        >
          {isSensor ? item.stateText : item.label}
        </Text>
        <Text variant="state" color={detail} numberOfLines={1}>
          {isSensor ? item.label : item.stateText}
        </Text>
        {item.noteText && (
          <Text variant="caption" color={detail} numberOfLines={1}>
            {item.noteText}
          </Text>
        )}
      </View>
    </View>
  );
}

/** The widget or tile that a form describes, on a stand-in for the home screen. */
export function WidgetPreview({ kind, item }: { kind: WidgetBindingKind; item: BindingItem }): ReactNode {
  const { colors, outline, hasLargeFont } = useTheme();
  return (
    <View
      accessible
      aria-label={`Preview: ${item.label}, ${item.stateText}`}
      style={[styles.backdrop, { backgroundColor: colors.primaryContainer }, outline]}
    >
      <View style={[styles.preview, hasLargeFont && styles.widePreview]}>
        <WidgetView kind={kind} item={{ ...item, noteText: null, status: 'ready', route: null }} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 76,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  qsTile: { borderRadius: RADIUS.pill, gap: 4 },
  icon: { width: 40, height: 40, borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
  texts: { flex: 1 },
  backdrop: { padding: SPACING.sectionGap, borderRadius: RADIUS.card, alignItems: 'center' },
  preview: { width: '100%', maxWidth: 220 },
  widePreview: { maxWidth: 340 },
});
