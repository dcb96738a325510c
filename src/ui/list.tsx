import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import type { Tone } from '../entities/presentation';
import { Button, type ButtonProps } from './button';
import { Icon, IconCircle } from './icon';
import { SwitchIndicator } from './switch';
import { Text } from './text';
import { useTheme } from './theme';
import { RADIUS, SPACING } from './tokens';
import { Touchable } from './touchable';

const ROW_ICON_SIZE = 40;
const ROW_GAP = 14;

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
  const { hasLargeFont } = useTheme();
  return (
    <>
      {icon && !hasLargeFont && <IconCircle name={icon} tone={tone} size={ROW_ICON_SIZE} />}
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
      {isSelected === true && <Icon name="radiobox-marked" color={colors.primary} />}
      {isSelected === false && <Icon name="radiobox-blank" color={colors.secondaryText} />}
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

/** Buttons below a `ListRow` that has an icon, in line with its text. `name` is the row's title. */
export function RowActions({ name, children }: { name: string; children: ReactNode }): ReactNode {
  const { hasLargeFont } = useTheme();
  return (
    <View role="group" aria-label={`Actions for ${name}`} style={[styles.actions, !hasLargeFont && styles.indented]}>
      {children}
    </View>
  );
}

/** A row with an optional button: at its end, or below it at a large font size. */
export function ButtonListRow({ button, ...content }: RowContentProps & { button?: ButtonProps }): ReactNode {
  const { hasLargeFont } = useTheme();
  const control = button && <Button variant="tonal" {...button} />;
  return (
    <>
      <ListRow {...content} trailing={!hasLargeFont && control} />
      {hasLargeFont && control && <RowActions name={content.title}>{control}</RowActions>}
    </>
  );
}

/** For the `trailing` slot of a row whose operation is running. It has the size of an `IconButton`. */
export function RowSpinner({ label }: { label: string }): ReactNode {
  return <ActivityIndicator size={20} aria-label={label} style={styles.spinner} />;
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
    gap: ROW_GAP,
  },
  fill: { flex: 1 },
  rowText: { flex: 1 },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingEnd: 12 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.margin,
    paddingBottom: 12,
  },
  indented: { paddingStart: SPACING.margin + ROW_ICON_SIZE + ROW_GAP },
  spinner: { padding: 14 },
  disabled: { opacity: 0.55 },
});
