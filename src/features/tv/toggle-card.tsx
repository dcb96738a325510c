import { router } from 'expo-router';
import { memo, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDefaultAction, getDomain, getDomainIcon, presentEntity } from '../../entities';
import { useRuntime } from '../../runtime/context';
import { useCanControl, useConnection, useEntity, useHome } from '../../runtime/hooks';
import {
  addAlpha,
  Icon,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
  SwitchIndicator,
  Text,
  Touchable,
  useOverlays,
  useTheme,
} from '../../ui';
import { useRunAction } from '../controls';
import { CARD_HEIGHT } from './dimensions';

/**
 * A large card for one entity of the server in scope. A remote has no long press, so a card that runs an action has a
 * second control for its details. The two are siblings, since Android's focus search skips nested controls.
 */
export const ToggleCard = memo(function ToggleCard({ entityId, name }: { entityId: string; name: string }): ReactNode {
  const { preferences } = useRuntime();
  const { colors, outline } = useTheme();
  const { runReportingErrors } = useOverlays();
  const connection = useConnection();
  const entity = useEntity(entityId);
  const home = useHome();
  const canControl = useCanControl();
  const runAction = useRunAction();
  // A server that is not selected sends only the entities that are watched.
  useEffect(() => connection.watchEntities([entityId]), [connection, entityId]);

  function openDetails(): void {
    void runReportingErrors(() => {
      // The detail screen shows the selected server.
      preferences.update({ selectedServerId: connection.serverId });
      router.push({ pathname: '/entity/[entityId]', params: { entityId } });
    });
  }

  const presentation = entity && presentEntity(entity, home);
  const summary = presentation?.summary ?? (canControl ? 'Not found on your hub' : 'Unknown');
  const call = entity && canControl ? getDefaultAction(entity) : null;
  const hasSwitch = call !== null && (entity?.state === 'on' || entity?.state === 'off');
  const tone = canControl && presentation?.isAvailable ? presentation.tone : 'neutral';
  const { fill, text } = tone === 'neutral' ? { fill: colors.card, text: colors.text } : colors.tones[tone];
  const detailColor = tone === 'neutral' ? colors.secondaryText : text;

  return (
    <View style={[styles.card, { backgroundColor: fill }, outline]}>
      <Touchable
        aria-label={`${name}, ${summary}`}
        onPress={() => (call ? void runAction(call) : openDetails())}
        style={styles.main}
      >
        <View style={styles.header}>
          <Icon name={presentation?.icon ?? getDomainIcon(getDomain(entityId))} size={34} color={detailColor} />
          {hasSwitch && <SwitchIndicator isOn={entity.state === 'on'} onColors={{ fill: text, text: fill }} />}
        </View>
        <Text variant="appBar" color={canControl ? text : detailColor} numberOfLines={2}>
          {name}
        </Text>
        <Text color={detailColor} numberOfLines={1}>
          {summary}
        </Text>
      </Touchable>
      {call && (
        <Touchable
          aria-label={`Details of ${name}`}
          onPress={openDetails}
          style={[styles.details, { backgroundColor: addAlpha(text, 0.06) }]}
        >
          <Text variant="name" color={detailColor}>
            Details
          </Text>
          <Icon name="chevron-right" color={detailColor} />
        </Touchable>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, minHeight: CARD_HEIGHT, borderRadius: RADIUS.card },
  main: { flexGrow: 1, paddingHorizontal: SPACING.margin, paddingVertical: 14, borderRadius: RADIUS.card },
  header: { flexDirection: 'row', justifyContent: 'space-between', alignItems: 'center', marginBottom: 16 },
  details: {
    minHeight: MIN_TARGET_SIZE,
    paddingStart: SPACING.margin,
    paddingEnd: 12,
    borderRadius: RADIUS.card,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
