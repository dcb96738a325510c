import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getStringAttribute } from '../../../entities';
import { HubImage } from '../../controls';
import { Hero, StateBadge, StateHeader } from '../controls/hero';
import { useDetail } from '../detail-context';

/** Any other path on the hub can need a token, and a request without one counts as a failed login. */
const PUBLIC_PATH_PATTERN = /^\/(api\/image\/serve|local)\//;

export function PersonControls(): ReactNode {
  const { entity } = useDetail();
  const path = getStringAttribute(entity, 'entity_picture') ?? '';
  return (
    <Hero>
      <HubImage
        path={PUBLIC_PATH_PATTERN.test(path) ? path : null}
        accessibilityLabel={`Picture of ${entity.friendlyName}`}
        contentFit="cover"
        style={styles.portrait}
        fallback={<StateBadge />}
      />
      <StateHeader />
    </Hero>
  );
}

const styles = StyleSheet.create({ portrait: { width: 160, height: 160, borderRadius: 80, alignSelf: 'center' } });
