import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout, useTheme } from '../../ui';
import { EntityDetail } from '../entity-detail';
import { openEntityRoute } from './cards/entity-card';
import { DashboardPane } from './view/dashboard-pane';

const DETAIL_PANE_WIDTH = 420;

/** An entity's details beside the dashboard. Android's back button closes them. */
function DetailPane({ entityId, onClose }: { entityId: string; onClose(): void }): ReactNode {
  const { colors } = useTheme();
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose]),
  );
  return (
    <View style={[styles.detailPane, { borderColor: colors.divider }]}>
      <EntityDetail key={entityId} entityId={entityId} onClose={onClose} />
    </View>
  );
}

export function DashboardScreen(): ReactNode {
  const { colors } = useTheme();
  const { hasRail, hasTwoPanes } = useLayout();
  const insets = useSafeAreaInsets();
  const [detailEntityId, setDetailEntityId] = useState<string | null>(null);
  const closeDetail = useCallback(() => setDetailEntityId(null), []);
  const isDetailOpen = hasTwoPanes && detailEntityId !== null;
  // The rail covers the left inset, the bottom bar the bottom one, and the detail pane the right one.
  const safeArea = {
    paddingTop: insets.top,
    paddingRight: isDetailOpen ? 0 : insets.right,
    paddingLeft: hasRail ? 0 : insets.left,
    paddingBottom: hasRail ? insets.bottom : 0,
  };
  return (
    <View style={[styles.screen, { backgroundColor: colors.page }]}>
      <View style={[styles.fill, safeArea]}>
        <DashboardPane onOpen={hasTwoPanes ? setDetailEntityId : openEntityRoute} />
      </View>
      {isDetailOpen && <DetailPane entityId={detailEntityId} onClose={closeDetail} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  screen: { flex: 1, flexDirection: 'row' },
  detailPane: { width: DETAIL_PANE_WIDTH, borderStartWidth: 1 },
});
