import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createServiceCall, getServiceLabel, hasFeature, isMissingState, type ServiceCall } from '../../../entities';
import { Button, type ButtonVariant, SPACING } from '../../../ui';
import { useDetail } from '../detail-context';

/** Centres buttons, and wraps them onto further lines. */
export function ActionRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

export interface ServiceButtonProps {
  service: string;
  icon?: string;
  data?: ServiceCall['data'];
  /** The service's own label by default. */
  label?: string;
  /** The bit of `supported_features` without which nothing is rendered. */
  feature?: number;
  variant?: ButtonVariant;
  isDisabled?: boolean;
}

export function ServiceButton(props: ServiceButtonProps): ReactNode {
  const { service, icon, data, label, feature, variant = 'neutral' } = props;
  const { entity, isDisabled, runCall } = useDetail();
  if (feature !== undefined && !hasFeature(entity, feature)) return null;
  const call = createServiceCall(entity.entityId, service, data);
  return (
    <Button
      variant={variant}
      icon={icon}
      label={label ?? getServiceLabel(call)}
      isDisabled={isDisabled || props.isDisabled}
      onPress={() => void runCall(call)}
      style={styles.button}
    />
  );
}

/** Whether a device in `state` has to be turned on before it can be used. */
export function isPoweredOff(state: string): boolean {
  return state === 'off' || state === 'standby' || isMissingState(state);
}

/** Turns the entity on when it is off, and off otherwise. */
export function PowerButton({ onFeature, offFeature }: { onFeature?: number; offFeature?: number }): ReactNode {
  const isOff = isPoweredOff(useDetail().entity.state);
  return (
    <ServiceButton icon="power" service={isOff ? 'turn_on' : 'turn_off'} feature={isOff ? onFeature : offFeature} />
  );
}

const styles = StyleSheet.create({
  // Three buttons then fit one line at 360 dp, also with their high-contrast borders.
  button: { paddingHorizontal: 13 },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', alignItems: 'center', gap: SPACING.gap },
});
