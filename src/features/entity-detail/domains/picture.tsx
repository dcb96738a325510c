import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getStringAttribute } from '../../../entities';
import { Icon, RADIUS, Text, useTheme } from '../../../ui';
import { HubImage } from '../../controls';
import { Hero, StateHeader } from '../controls/hero';
import { useDetail } from '../detail-context';

export function PictureFrame({ children }: { children: ReactNode }): ReactNode {
  const { colors, outline, isTv } = useTheme();
  return (
    <View style={[styles.frame, isTv && styles.tvFrame, { backgroundColor: colors.raised }, outline]}>{children}</View>
  );
}

export function PictureMessage({ icon, message }: { icon: string; message: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.message}>
      <Icon name={icon} size={40} color={colors.secondaryText} />
      <Text isSecondary isCentered>
        {message}
      </Text>
    </View>
  );
}

/** The picture of a camera or an image. Its URL stays the same, so a new `version` is what reloads it. */
export function EntityPicture({ version }: { version: string | number }): ReactNode {
  const { entity, isDisabled } = useDetail();
  const path = isDisabled ? null : getStringAttribute(entity, 'entity_picture');
  return (
    <HubImage
      path={path && `${path}${path.includes('?') ? '&' : '?'}version=${encodeURIComponent(version)}`}
      accessibilityLabel={`Picture of ${entity.friendlyName}`}
      contentFit="contain"
      style={styles.picture}
      fallback={<PictureMessage icon="image-off-outline" message="No picture right now" />}
    />
  );
}

export function ImageControls(): ReactNode {
  const { entity } = useDetail();
  return (
    <Hero>
      <PictureFrame>
        <EntityPicture version={entity.state} />
      </PictureFrame>
      <StateHeader />
    </Hero>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 16 / 9, borderRadius: RADIUS.card, overflow: 'hidden' },
  tvFrame: { height: 260, alignSelf: 'center' },
  picture: { width: '100%', height: '100%' },
  message: { flex: 1, padding: 16, gap: 8, alignItems: 'center', justifyContent: 'center' },
});
