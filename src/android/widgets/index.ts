import type { WidgetPlatform } from '../../platform/widgets';

export function createAndroidWidgetPlatform(): WidgetPlatform {
  return {};
}
