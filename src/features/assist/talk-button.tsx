import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import type { Pipeline } from '../../hub/assist';
import { useRuntime } from '../../runtime/context';
import { Icon, Text, Touchable, useTheme } from '../../ui';
import type { Conversation } from './conversation';
import type { ConversationPhase } from './conversation-state';

const BUTTON_SIZE = 76;
/** A shorter press is a tap, which records until the next tap. That serves TalkBack and a D-pad too. */
const HOLD_DELAY_MS = 400;

const CAPTIONS: Record<ConversationPhase, string> = {
  idle: 'Hold or tap to talk',
  listening: 'Listening…',
  thinking: 'Working on it…',
  speaking: 'Speaking…',
};

function LevelMeter({ conversation }: { conversation: Conversation }): ReactNode {
  const { colors } = useTheme();
  const level = useSharedValue(0);
  useEffect(
    () => conversation.level.subscribe(() => level.set(withTiming(conversation.level.get(), { duration: 100 }))),
    [conversation, level],
  );
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: 1.1 + level.get() * 0.4 }] }));
  return (
    <Animated.View
      testID="level-meter"
      style={[styles.circle, styles.meter, { backgroundColor: colors.primaryContainer }, scaleStyle]}
    />
  );
}

export interface TalkButtonProps {
  conversation: Conversation;
  phase: ConversationPhase;
  /** Null disables the button. */
  pipeline: Pipeline | null;
}

export function TalkButton({ conversation, phase, pipeline }: TalkButtonProps): ReactNode {
  const { colors } = useTheme();
  const { device } = useRuntime().platform;
  /** What the current touch did. TalkBack and a D-pad send `onPress` without `onPressIn`. */
  const press = useRef({ hasActed: false, isHeld: false });
  const isListening = phase === 'listening';

  function toggleListening(): void {
    device.vibrate('toggle');
    if (isListening) conversation.stopListening();
    else if (pipeline) void conversation.startListening(pipeline);
  }

  return (
    <View style={styles.container}>
      <View style={styles.buttonArea}>
        {isListening && <LevelMeter conversation={conversation} />}
        <Touchable
          aria-label={isListening ? 'Stop talking' : 'Talk'}
          disabled={!pipeline}
          delayLongPress={HOLD_DELAY_MS}
          onPressIn={() => {
            press.current = { hasActed: true, isHeld: false };
            toggleListening();
          }}
          onLongPress={() => {
            press.current = { hasActed: false, isHeld: true };
          }}
          onPressOut={() => {
            if (press.current.isHeld) conversation.stopListening();
          }}
          onPress={() => {
            if (!press.current.hasActed) toggleListening();
            press.current = { hasActed: false, isHeld: false };
          }}
          style={[styles.circle, { backgroundColor: pipeline ? colors.primary : colors.raised }]}
        >
          <Icon
            name={isListening ? 'waveform' : 'microphone'}
            size={34}
            color={pipeline ? colors.onPrimary : colors.secondaryText}
          />
        </Touchable>
      </View>
      <Text variant="state" isSecondary aria-live="polite">
        {pipeline ? CAPTIONS[phase] : 'Not available right now'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  buttonArea: { height: BUTTON_SIZE * 1.5, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: BUTTON_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  meter: { position: 'absolute' },
});
