import { router } from 'expo-router';
import { memo, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ConnectionStatus } from '../../connection/connection-status';
import { getDefaultAction, getDomain, getDomainIcon, presentEntity } from '../../entities';
import { useCanControl, useConnection, useEntity, useHome, useSelector } from '../../runtime/hooks';
import { addAlpha, Icon, MIN_TARGET_SIZE, RADIUS, SPACING, SwitchIndicator, Text, Touchable, useTheme } from '../../ui';
import { useRunAction } from '../controls';
import { getEntityRoute } from '../links/service';
import { CARD_HEIGHT } from './dimensions';

function DetailsLabel({ color }: { color: string }): ReactNode {
  return (
    <View style={styles.detailsLabel}>
      <Text variant="name" color={color}>
        Details
      </Text>
      <Icon name="chevron-right" color={color} />
    </View>
  );
}

/** Only a running hub that has sent its states proves that an entity without a state is gone. */
function describeMissingEntity(status: ConnectionStatus): string {
  return 'isHubStarting' in status && !status.isHubStarting ? 'Not on your hub' : 'No saved state';
}

/**
 * A large card for one entity of the server in scope. A remote has no long press, so a card that runs an action has a
 * second control for its details. The two are siblings, since Android's focus search skips nested controls.
 */
export const ToggleCard = memo(function ToggleCard({ entityId, name }: { entityId: string; name: string }): ReactNode {
  const { colors, outline } = useTheme();
  const connection = useConnection();
  const entity = useEntity(entityId);
  const home = useHome();
  const canControl = useCanControl();
  const missingText = useSelector(connection.status, describeMissingEntity);
  const runAction = useRunAction();
  // A server that is not selected sends only the entities that are watched.
  useEffect(() => connection.watchEntities([entityId]), [connection, entityId]);

  const openDetails = (): void => router.push(getEntityRoute({ serverId: connection.serverId, entityId }));
  const presentation = entity && presentEntity(entity, home);
  const summary = presentation?.summary ?? missingText;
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
        <View style={styles.content}>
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
        </View>
        {!call && <DetailsLabel color={detailColor} />}
      </Touchable>
      {call && (
        <Touchable
          aria-label={`Details of ${name}`}
          onPress={openDetails}
          style={[styles.details, { backgroundColor: addAlpha(text, 0.06) }]}
        >
          <DetailsLabel color={detailColor} />
        </Touchable>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, minHeight: CARD_HEIGHT, borderRadius: RADIUS.card },
  main: { flexGrow: 1, borderRadius: RADIUS.card },
  content: { flexGrow: 1, paddingHorizontal: SPACING.margin, paddingVertical: 14 },
  header: { flexDirection: 'row', justifyContent: 'space-between', alignItems: 'center', marginBottom: 16 },
  details: { borderRadius: RADIUS.card },
  detailsLabel: {
    minHeight: MIN_TARGET_SIZE,
    paddingStart: SPACING.margin,
    paddingEnd: 12,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
