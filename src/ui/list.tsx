import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { Tone } from '../entities/presentation';
import { Icon, IconCircle } from './icon';
import { SwitchIndicator } from './switch';
import { Text } from './text';
import { useTheme } from './theme';
import { RADIUS, SPACING } from './tokens';
import { Touchable } from './touchable';

/** A rounded surface. It has no padding unless `isPadded`, so that rows can reach its edges. */
export function Surface({
  children,
  isPadded,
  style,
}: {
  children: ReactNode;
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const { colors, outline } = useTheme();
  return (
    <View style={[styles.surface, isPadded && styles.padded, { backgroundColor: colors.card }, outline, style]}>
      {children}
    </View>
  );
}

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <Text variant="section" role="heading" style={styles.sectionTitle}>
      {children}
    </Text>
  );
}

export interface SectionProps {
  title?: string;
  /** Small print below the surface. */
  footnote?: string;
  isPadded?: boolean;
  children: ReactNode;
}

export function Section({ title, footnote, isPadded, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      {title && <SectionTitle>{title}</SectionTitle>}
      <Surface isPadded={isPadded} style={!isPadded && styles.rows}>
        {children}
      </Surface>
      {footnote && (
        <Text variant="state" isSecondary style={styles.sectionTitle}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: string;
  tone?: Tone | 'primary';
}

function RowContent({ title, subtitle, icon, tone }: RowContentProps): ReactNode {
  return (
    <>
      {icon && <IconCircle name={icon} tone={tone} />}
      <View style={styles.rowText}>
        <Text variant="name">{title}</Text>
        {!!subtitle && (
          <Text variant="state" isSecondary>
            {subtitle}
          </Text>
        )}
      </View>
    </>
  );
}

function getRowLabel({ title, subtitle }: RowContentProps): string {
  return subtitle ? `${title}, ${subtitle}` : title;
}

export interface ListRowProps extends RowContentProps {
  onPress?(): void;
  onLongPress?(): void;
  /** Controls or text at the end of the row, outside its own touch target. */
  trailing?: ReactNode;
  /** Shows that the row opens another screen. */
  hasChevron?: boolean;
  /** Makes the row one of several options. */
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  onPress,
  onLongPress,
  trailing,
  hasChevron,
  isSelected,
  isDisabled,
  ...content
}: ListRowProps): ReactNode {
  const { colors } = useTheme();
  const body = (
    <>
      <RowContent {...content} />
      {hasChevron && <Icon name="chevron-right" color={colors.secondaryText} />}
      {isSelected && <Icon name="check" color={colors.primary} />}
    </>
  );
  return (
    <View style={styles.rowWithTrailing}>
      {onPress ? (
        <Touchable
          role={isSelected === undefined ? 'button' : 'radio'}
          aria-label={getRowLabel(content)}
          aria-checked={isSelected}
          disabled={isDisabled}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          style={[styles.row, styles.fill, isDisabled && styles.disabled]}
        >
          {body}
        </Touchable>
      ) : (
        <View style={[styles.row, styles.fill]}>{body}</View>
      )}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

export interface SwitchRowProps extends Omit<RowContentProps, 'tone'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
  isDisabled?: boolean;
}

/** The whole row is the switch. */
export function SwitchRow({ isOn, onChange, isDisabled, ...content }: SwitchRowProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={getRowLabel(content)}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      <RowContent {...content} tone={isOn ? 'primary' : 'neutral'} />
      <SwitchIndicator isOn={isOn} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  surface: { borderRadius: RADIUS.card, overflow: 'hidden' },
  padded: { padding: SPACING.margin, gap: 12 },
  rows: { paddingVertical: 6 },
  section: { gap: SPACING.gap },
  sectionTitle: { paddingHorizontal: 4 },
  rowWithTrailing: { flexDirection: 'row', alignItems: 'center' },
  row: {
    minHeight: 60,
    paddingHorizontal: SPACING.margin,
    paddingVertical: 10,
    borderRadius: RADIUS.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
  },
  fill: { flex: 1 },
  rowText: { flex: 1 },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingEnd: 12 },
  disabled: { opacity: 0.55 },
});
