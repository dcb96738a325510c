import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getStringAttribute } from '../../../entities';
import { useRuntime } from '../../../runtime/context';
import { useObservable } from '../../../runtime/hooks';
import { Icon, Text, useTheme } from '../../../ui';
import { HubImage } from '../../controls';
import type { CardProps } from './card-model';
import { Age, CardIcon, cardStyles, CardSurface, CardText } from './card-parts';
import { getMinuteTick } from './minute-tick';

/** A snapshot that is renewed every minute. The detail screen has the live stream. */
export function CameraCard(card: CardProps): ReactNode {
  const { entity, presentation, name, colors } = card;
  const { colors: palette } = useTheme();
  const tickTimeMs = useObservable(getMinuteTick(useRuntime().platform));
  const path = presentation.isAvailable ? getStringAttribute(entity, 'entity_picture') : null;
  return (
    <CardSurface card={card}>
      <View style={[styles.picture, { backgroundColor: palette.raised }]}>
        <HubImage
          path={path && `${path}${path.includes('?') ? '&' : '?'}time=${tickTimeMs}`}
          contentFit="contain"
          accessibilityLabel="Snapshot"
          style={StyleSheet.absoluteFill}
          fallback={<Icon name="camera-off-outline" size={40} color={palette.secondaryText} />}
        />
      </View>
      <View style={[cardStyles.wide, styles.caption]}>
        <CardIcon name={presentation.icon} colors={colors} />
        <View style={cardStyles.fill}>
          <CardText name={name} detail={presentation.summary} colors={colors} />
        </View>
        <Text variant="caption" color={colors.detail}>
          <Age timeMs={entity.lastChanged} />
        </Text>
      </View>
    </CardSurface>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', aspectRatio: 16 / 9, alignItems: 'center', justifyContent: 'center' },
  caption: { minHeight: 64, paddingVertical: 12 },
});
