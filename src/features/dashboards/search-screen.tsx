import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Screen, SPACING } from '../../ui';
import { ConnectionBanner, ServerScope } from '../controls';
import { EntityBrowser } from '../entity-browser';
import { openEntityRoute } from './cards/entity-card';
import { QuickRow } from './view/quick-row';

/** Every entity of the selected server, including those that no dashboard shows. */
export function SearchScreen(): ReactNode {
  return (
    <ServerScope>
      <Screen title="Search" isScrollable={false}>
        <ConnectionBanner style={styles.banner} />
        <EntityBrowser autoFocus renderRow={(entityId) => <QuickRow entityId={entityId} onOpen={openEntityRoute} />} />
      </Screen>
    </ServerScope>
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: SPACING.margin, marginBottom: SPACING.gap } });
