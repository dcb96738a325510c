import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback, useRef, useState } from 'react';
import { ScrollView, type ScrollViewInstance, StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../common/error-messages';
import { isOnline } from '../../connection/connection-status';
import { useRuntime } from '../../runtime/context';
import { useCanControl, useConnection, useObservable, useSelector } from '../../runtime/hooks';
import { IconButton, type MenuItem, Notice, Screen, SPACING, useOverlays } from '../../ui';
import { ConnectionBanner } from '../controls';
import { MessageList } from './message-list';
import { ProblemNotice } from './problem-notice';
import { TalkButton } from './talk-button';
import { TextComposer } from './text-composer';
import { useKeyboardVisible } from './use-keyboard-visible';
import { usePipelines } from './use-pipelines';
import { Welcome } from './welcome';

export function AssistScreen(): ReactNode {
  const { assist, platform } = useRuntime();
  const connection = useConnection();
  const { showMenu, runReportingErrors } = useOverlays();
  // Text from a link or the system assistant only fills the box: the user sends it.
  const { text: linkText } = useLocalSearchParams();
  const initialText = typeof linkText === 'string' ? linkText : '';
  const [conversation] = useState(() => assist.getConversation(connection.serverId));
  const state = useObservable(conversation.state);
  const { query, pipeline, selectPipeline } = usePipelines();
  const usablePipeline = (useSelector(connection.status, isOnline) && pipeline) || null;
  useFocusEffect(useCallback(() => () => conversation.cancel(), [conversation]));

  const scrollRef = useRef<ScrollViewInstance>(null);
  const hasMessages = state.messages.length > 0;
  const hasBanner = !useCanControl();
  const showsLoadError = query.isError && !hasBanner;
  const hasNotice = showsLoadError || !!state.problem;
  // With the keyboard open, the talk button would leave no room for the reply.
  const isTyping = useKeyboardVisible() && state.phase !== 'listening';

  function revealNewest(): void {
    if (hasMessages || hasNotice) scrollRef.current?.scrollToEnd({ animated: false });
  }

  function showPipelines(): void {
    const items = (query.data ?? []).map<MenuItem>(({ id, name, canListen }) => ({
      title: name,
      subtitle: canListen ? 'Talk or type' : 'Type only',
      icon: canListen ? 'microphone' : 'keyboard-outline',
      isSelected: id === pipeline?.id,
      onPress: () => {
        conversation.clear();
        void runReportingErrors(() => selectPipeline(id));
      },
    }));
    showMenu('Choose an assistant', items);
  }

  function showOptions(): void {
    const systemAssistantItem = {
      title: 'Use as the default assistant',
      subtitle: 'Choose Home Companion in the system settings',
      icon: 'cellphone-cog',
      onPress: () => void runReportingErrors(() => platform.assist.openAssistantSettings()),
    };
    showMenu('Assist', [
      {
        title: 'Choose an assistant',
        subtitle: pipeline?.name,
        icon: 'account-voice',
        isDisabled: !pipeline,
        onPress: showPipelines,
      },
      { title: 'New conversation', icon: 'message-plus-outline', onPress: () => conversation.clear() },
      ...(platform.device.info.isTv ? [] : [systemAssistantItem]),
    ]);
  }

  return (
    <Screen
      kind="tab"
      title="Assist"
      subtitle={pipeline?.name}
      isScrollable={false}
      actions={<IconButton icon="dots-vertical" label="More options" onPress={showOptions} />}
    >
      <ConnectionBanner style={styles.banner} />
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onContentSizeChange={revealNewest}
        onLayout={revealNewest}
      >
        {hasMessages ? <MessageList state={state} /> : <Welcome isCompact={hasNotice || hasBanner || isTyping} />}
        <View style={styles.notices}>
          {showsLoadError && (
            <Notice
              kind="error"
              icon="alert-circle-outline"
              title="Assist is not available"
              message={getErrorMessage(query.error)}
              action={{ label: 'Retry', onPress: () => void query.refetch() }}
            />
          )}
          {state.problem && <ProblemNotice problem={state.problem} />}
        </View>
      </ScrollView>
      <View style={styles.controls}>
        {!isTyping && <TalkButton conversation={conversation} phase={state.phase} pipeline={usablePipeline} />}
        <TextComposer
          key={initialText}
          initialText={initialText}
          isDisabled={!usablePipeline}
          onSend={(text) => !!usablePipeline && conversation.sendText(text, usablePipeline)}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.margin },
  content: { flexGrow: 1 },
  notices: { paddingHorizontal: SPACING.margin, gap: SPACING.gap },
  controls: { paddingHorizontal: SPACING.margin, paddingBottom: 12, gap: SPACING.gap },
});
