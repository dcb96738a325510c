import type { WidgetBindingKind } from './service';

export const WIDGET_KIND_TEXTS: Record<
  WidgetBindingKind,
  { name: string; listTitle: string; summary: string; icon: string }
> = {
  actionWidget: {
    name: 'Action widget',
    listTitle: 'Action widgets',
    summary: 'One tap on your home screen',
    icon: 'gesture-tap',
  },
  sensorWidget: {
    name: 'Sensor widget',
    listTitle: 'Sensor widgets',
    summary: 'A value on your home screen',
    icon: 'thermometer',
  },
  qsTile: {
    name: 'Quick-settings tile',
    listTitle: 'Quick-settings tiles',
    summary: 'One tap from any app',
    icon: 'tune-variant',
  },
};

export function getPlacementAction(kind: WidgetBindingKind): { label: string; icon: string } {
  return kind === 'qsTile'
    ? { label: 'Add to quick settings', icon: 'tray-arrow-down' }
    : { label: 'Add to home screen', icon: 'home-plus-outline' };
}
