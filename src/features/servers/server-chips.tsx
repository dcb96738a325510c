import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../runtime/context';
import { useConnection, useObservable } from '../../runtime/hooks';
import { Chip, SPACING } from '../../ui';

/** Sets the route's `serverId` parameter, on a screen of per-server settings. Renders nothing for a single server. */
export function ServerChips(): ReactNode {
  const servers = useObservable(useRuntime().serverRecords);
  const { serverId } = useConnection();
  if (servers.length < 2) return null;
  return (
    <View style={styles.chips}>
      {[...servers]
        .sort((first, second) => first.position - second.position)
        .map(({ id, name }) => (
          <Chip key={id} label={name} isSelected={id === serverId} onPress={() => router.setParams({ serverId: id })} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.gap } });
