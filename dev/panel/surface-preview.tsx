import { type ReactNode, useEffect, useState } from 'react';
import { Pressable, StyleSheet, Text, View, type ViewStyle } from 'react-native';
import type { CommandResult, SurfaceItem } from '../../src/features/surfaces/messages';
import { DARK_PALETTE, FONTS, TYPE_SCALE } from '../../src/ui';
import type { FakeSurface } from '../fake-platform/surface';

const OPEN_INTERVAL_MS = 20_000;

type PreviewItem = Pick<SurfaceItem, 'label' | 'stateText' | 'iconCodePoint' | 'fillColor' | 'contentColor'> &
  Partial<Pick<SurfaceItem, 'isStale'>>;

interface SurfaceSession {
  /** The question or the failure to show in place of the favourites. */
  overlay: ReactNode;
  runItem(item: SurfaceItem): void;
}

/** Keeps `surface` open while mounted, and follows a command through its confirmation as the Kotlin client does. */
export function useSurfaceSession(surface: FakeSurface): SurfaceSession {
  const [result, setResult] = useState<CommandResult | null>(null);
  useEffect(() => {
    const sendOpen = (): void => surface.emitMessage({ type: 'open' });
    sendOpen();
    const interval = setInterval(sendOpen, OPEN_INTERVAL_MS);
    return () => {
      clearInterval(interval);
      surface.emitMessage({ type: 'close' });
    };
  }, [surface]);

  function answerConfirmation(confirmationId: string, isAccepted: boolean): void {
    setResult(null);
    if (isAccepted) void surface.confirmAction(confirmationId).then(setResult);
    else surface.emitMessage({ type: 'cancel', confirmationId });
  }

  const runItem = (item: SurfaceItem): void => void surface.runItem(item.id).then(setResult);
  if (!result || result.outcome === 'done') return { overlay: null, runItem };
  const actions: MessageAction[] =
    result.outcome === 'failed'
      ? [{ label: 'OK', isPrimary: true, onPress: () => setResult(null) }]
      : [
          { label: 'Cancel', onPress: () => answerConfirmation(result.confirmationId, false) },
          { label: 'Confirm', isPrimary: true, onPress: () => answerConfirmation(result.confirmationId, true) },
        ];
  return { overlay: <SurfaceMessage text={result.text} actions={actions} />, runItem };
}

interface MessageAction {
  label: string;
  isPrimary?: boolean;
  onPress: () => void;
}

function ActionButton({ label, isPrimary = false, onPress }: MessageAction): ReactNode {
  const backgroundColor = isPrimary ? DARK_PALETTE.primary : DARK_PALETTE.raised;
  const color = isPrimary ? DARK_PALETTE.onPrimary : DARK_PALETTE.text;
  return (
    <Pressable role="button" style={[styles.action, { backgroundColor }]} onPress={onPress}>
      <Text style={[TYPE_SCALE.label, { color }]}>{label}</Text>
    </Pressable>
  );
}

export function SurfaceMessage({ text, actions = [] }: { text: string; actions?: MessageAction[] }): ReactNode {
  return (
    <View style={styles.message}>
      <Text style={styles.messageText}>{text}</Text>
      <View style={styles.actions}>
        {actions.map((action) => (
          <ActionButton key={action.label} {...action} />
        ))}
      </View>
    </View>
  );
}

interface SurfaceButtonProps {
  item: PreviewItem;
  style: ViewStyle;
  onPress: (() => void) | undefined;
}

export function SurfaceButton({ item, style, onPress }: SurfaceButtonProps): ReactNode {
  const color = { color: item.contentColor };
  return (
    <Pressable role="button" disabled={!onPress} style={[style, { backgroundColor: item.fillColor }]} onPress={onPress}>
      <Text aria-hidden style={[styles.icon, color]}>
        {String.fromCodePoint(item.iconCodePoint)}
      </Text>
      <View style={styles.texts}>
        <Text numberOfLines={2} style={[TYPE_SCALE.label, color]}>
          {item.label}
        </Text>
        <Text numberOfLines={2} style={[TYPE_SCALE.caption, color]}>
          {item.isStale ? `Last known: ${item.stateText}` : item.stateText}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 8, width: '100%' },
  messageText: { ...TYPE_SCALE.name, color: DARK_PALETTE.text, textAlign: 'center' },
  actions: { flexDirection: 'row', gap: 8 },
  action: { padding: 14, borderRadius: 24 },
  icon: { fontFamily: FONTS.icons, fontSize: 24 },
  texts: { flexShrink: 1 },
});
