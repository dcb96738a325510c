import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './button';
import { Text } from './text';
import { useTheme } from './theme';
import { Touchable } from './touchable';

const KEY_SIZE = 68;
/** The keypad and a sheet's buttons must fit a TV's height of 540 dp. */
const TV_KEY_SIZE = 52;
const KEY_GAP = 16;
const MAX_DIGIT_COUNT = 16;

/** Enters a numeric code. The digits are shown as dots. */
export function Keypad({ code, onChange }: { code: string; onChange(code: string): void }): ReactNode {
  const { colors, outline, isTv } = useTheme();
  const keySize = isTv ? TV_KEY_SIZE : KEY_SIZE;
  const keyStyle = [styles.key, { width: keySize, height: keySize }];
  const renderDigit = (digit: string): ReactNode => (
    <Touchable
      key={digit}
      aria-label={digit}
      onPress={() => onChange((code + digit).slice(0, MAX_DIGIT_COUNT))}
      style={[keyStyle, { backgroundColor: colors.raised }, outline]}
    >
      <Text variant="headline">{digit}</Text>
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
      <View style={[styles.keys, { width: keySize * 3 + KEY_GAP * 2 }]}>
        {Array.from('123456789', renderDigit)}
        <View style={keyStyle} />
        {renderDigit('0')}
        <View style={keyStyle}>
          <IconButton
            icon="backspace-outline"
            label="Delete digit"
            size={Math.min(keySize, 56)}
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
  keys: { flexDirection: 'row', flexWrap: 'wrap', columnGap: KEY_GAP, rowGap: 10 },
  key: { borderRadius: KEY_SIZE / 2, alignItems: 'center', justifyContent: 'center' },
});
