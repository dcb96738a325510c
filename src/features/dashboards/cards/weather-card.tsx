import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatDegrees, formatPercent, getNumberAttribute } from '../../../entities';
import { useHome } from '../../../runtime/hooks';
import { Text } from '../../../ui';
import type { CardProps } from './card-model';
import { CardIcon, cardStyles, CardSurface, CardText } from './card-parts';

export function WeatherCard(card: CardProps): ReactNode {
  const { entity, presentation, name, colors } = card;
  const { locale } = useHome();
  const temperature = getNumberAttribute(entity, 'temperature');
  const humidity = getNumberAttribute(entity, 'humidity');
  const humidityText = humidity === null ? '' : ` · ${formatPercent(humidity, locale)} humidity`;
  return (
    <CardSurface card={card} style={cardStyles.wide}>
      <CardIcon name={presentation.icon} colors={colors} size={52} />
      <View style={cardStyles.fill}>
        <CardText name={name} detail={presentation.stateLabel + humidityText} colors={colors} detailLineCount={3} />
      </View>
      {temperature !== null && (
        <Text variant="headline" color={colors.name}>
          {formatDegrees(temperature, locale)}
        </Text>
      )}
    </CardSurface>
  );
}
