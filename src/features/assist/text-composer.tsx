import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { FocusRing, IconButton, INPUT_STYLE, useTheme, useTvFocus } from '../../ui';

export interface TextComposerProps {
  initialText: string;
  isDisabled: boolean;
  /** Returns whether the text was sent. Unsent text stays in the box. */
  onSend(text: string): boolean;
}

export function TextComposer({ initialText, isDisabled, onSend }: TextComposerProps): ReactNode {
  const { colors, outline } = useTheme();
  const [text, setText] = useState(initialText);
  const focus = useTvFocus({ canRequest: false });
  const canSend = !isDisabled && text.trim() !== '';

  function sendText(): void {
    if (canSend && onSend(text.trim())) setText('');
  }

  return (
    <View style={[styles.composer, { backgroundColor: colors.card }, outline]}>
      <TextInput
        aria-label="Message"
        placeholder="Type a message"
        placeholderTextColor={colors.secondaryText}
        value={text}
        onChangeText={setText}
        onSubmitEditing={sendText}
        onFocus={focus.onFocus}
        onBlur={focus.onBlur}
        returnKeyType="send"
        submitBehavior="submit"
        style={[styles.input, { color: colors.text }]}
      />
      <IconButton icon="send" label="Send" color={colors.primary} isDisabled={!canSend} onPress={sendText} />
      {focus.isFocused && <FocusRing shape={styles.composer} />}
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { flexDirection: 'row', alignItems: 'center', paddingStart: 20, padding: 4, borderRadius: 28 },
  input: { ...INPUT_STYLE, flex: 1 },
});
