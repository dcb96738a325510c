import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconCircle, SPACING, Text, useTheme } from '../../ui';
import type { ConversationMessage, ConversationState } from './conversation-state';

function MessageBubble({ author, text, isError }: ConversationMessage): ReactNode {
  const { colors, outline } = useTheme();
  if (author === 'user') {
    return (
      <View style={[styles.bubble, styles.userBubble, { backgroundColor: colors.primaryContainer }, outline]}>
        <Text color={colors.onPrimaryContainer}>{text}</Text>
      </View>
    );
  }
  return (
    <View style={styles.hubRow}>
      <IconCircle size={32} name={isError ? 'help' : 'home'} tone={isError ? 'transition' : 'primary'} />
      <View style={[styles.bubble, styles.hubBubble, { backgroundColor: colors.card }, outline]}>
        <Text aria-live="polite">{text}</Text>
      </View>
    </View>
  );
}

export function MessageList({ state: { messages, partialReply, phase } }: { state: ConversationState }): ReactNode {
  const isAwaitingReply = phase === 'thinking' && messages.at(-1)?.author === 'user';
  return (
    <View style={styles.list}>
      {messages.map((message, index) => (
        <MessageBubble key={index} {...message} />
      ))}
      {isAwaitingReply && <MessageBubble author="hub" text={partialReply || '…'} />}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, justifyContent: 'flex-end', padding: SPACING.margin, gap: 12 },
  bubble: { maxWidth: '82%', paddingHorizontal: 16, paddingVertical: 11, borderRadius: 22 },
  userBubble: { alignSelf: 'flex-end', borderBottomEndRadius: 6 },
  hubRow: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.gap },
  hubBubble: { borderBottomStartRadius: 6 },
});
