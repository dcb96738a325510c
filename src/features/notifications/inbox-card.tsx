import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../entities';
import { IconButton, IconCircle, MIN_TARGET_SIZE, RADIUS, SPACING, Surface, Text, Touchable, useTheme } from '../../ui';

const ICON_SIZE = 40;
const ICON_GAP = 12;

export interface InboxCardProps {
  icon: string;
  tone: Tone | 'primary';
  title: string;
  message: string;
  /** The time, and what else places the card. */
  caption: string;
  isUnread?: boolean;
  onPress?(): void;
  removal?: { label: string; onPress(): void; isDisabled?: boolean };
  /** Shown below the message, in line with it. */
  children?: ReactNode;
}

export function InboxCard(props: InboxCardProps): ReactNode {
  const { icon, tone, title, message, caption, isUnread, onPress, removal, children } = props;
  const { colors, hasLargeFont } = useTheme();
  const content = (
    <>
      {!hasLargeFont && <IconCircle name={icon} tone={tone} size={ICON_SIZE} />}
      <View style={styles.text}>
        {!!title && <Text variant="name">{title}</Text>}
        {!!message && <Text isSecondary={!!title}>{message}</Text>}
        <View style={styles.caption}>
          {isUnread && <View style={[styles.unreadDot, { backgroundColor: colors.primary }]} />}
          <Text variant="caption" color={isUnread ? colors.primary : colors.secondaryText} style={styles.captionText}>
            {caption}
          </Text>
        </View>
      </View>
    </>
  );
  const label = [isUnread && 'Unread', title, message, caption].filter(Boolean).join(', ');
  return (
    <Surface>
      <View style={styles.header}>
        {onPress ? (
          <Touchable aria-label={label} onPress={() => onPress()} style={styles.body}>
            {content}
          </Touchable>
        ) : (
          <View style={styles.body}>{content}</View>
        )}
        <View style={styles.removal}>
          {removal && <IconButton icon="close" color={colors.secondaryText} {...removal} />}
        </View>
      </View>
      {!!children && <View style={[styles.details, !hasLargeFont && styles.indented]}>{children}</View>}
    </Surface>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  body: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    gap: ICON_GAP,
    paddingStart: SPACING.margin,
    paddingVertical: 14,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1, gap: 2 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: 2 },
  captionText: { flexShrink: 1 },
  unreadDot: { width: 8, height: 8, borderRadius: 4 },
  removal: { padding: 4 },
  details: { gap: 10, paddingHorizontal: SPACING.margin, paddingBottom: SPACING.margin },
  indented: { paddingStart: SPACING.margin + ICON_SIZE + ICON_GAP },
});
