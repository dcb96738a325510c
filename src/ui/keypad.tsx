import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './button';
import { Text } from './text';
import { useTheme } from './theme';
import { Touchable } from './touchable';

const KEY_SIZE = 68;
const KEY_GAP = 16;
const MAX_DIGIT_COUNT = 16;

/** Enters a numeric code. The digits are shown as dots. */
export function Keypad({ code, onChange }: { code: string; onChange(code: string): void }): ReactNode {
  const { colors, outline } = useTheme();
  const renderDigit = (digit: string): ReactNode => (
    <Touchable
      key={digit}
      aria-label={digit}
      onPress={() => onChange((code + digit).slice(0, MAX_DIGIT_COUNT))}
      style={[styles.key, { backgroundColor: colors.raised }, outline]}
    >
      <Text variant="headline" maxFontSizeMultiplier={1.4}>
        {digit}
      </Text>
    </Touchable>
  );
  return (
    <View style={styles.keypad}>
      <View accessible aria-live="polite" aria-label={`${code.length} digits entered`} style={styles.dots}>
        {code === '' && <Text isSecondary>Enter the code</Text>}
        {Array.from(code, (_, index) => (
          <View key={index} style={[styles.dot, { backgroundColor: colors.text }]} />
        ))}
      </View>
      <View style={styles.keys}>
        {Array.from('123456789', renderDigit)}
        <View style={styles.key} />
        {renderDigit('0')}
        <View style={styles.key}>
          <IconButton
            icon="backspace-outline"
            label="Delete digit"
            size={56}
            isDisabled={code === ''}
            onPress={() => onChange(code.slice(0, -1))}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { alignItems: 'center', gap: 12 },
  dots: { minHeight: 28, flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 12, height: 12, borderRadius: 6 },
  keys: { width: KEY_SIZE * 3 + KEY_GAP * 2, flexDirection: 'row', flexWrap: 'wrap', columnGap: KEY_GAP, rowGap: 10 },
  key: {
    width: KEY_SIZE,
    height: KEY_SIZE,
    borderRadius: KEY_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
