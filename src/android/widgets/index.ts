import * as z from 'zod/mini';

import { CompanionWidgets } from '../../../modules/companion-widgets';
import type { WidgetPlatform } from '../../platform/widgets';
import { writeSnapshot } from '../core/native-bridge';
import { handleNativeCommands } from './native-commands';

const commandSchema = z.union([
  z.object({ source: z.enum(['widget', 'qsTile']), bindingId: z.string(), createdAtMs: z.number() }),
  z.object({ source: z.literal('refresh'), createdAtMs: z.number() }),
]);

export function createAndroidWidgetPlatform(): WidgetPlatform {
  return {
    writeSnapshot: (snapshot) => writeSnapshot('widgets', JSON.stringify(snapshot)),
    handleCommands: (handler) => handleNativeCommands('widgets', commandSchema, handler),
    hasFavouritesWidget: () => CompanionWidgets.hasFavouritesWidget(),
    requestPinWidget: (kind, bindingId) => CompanionWidgets.requestPinWidget(kind, bindingId),
    assignWidget: (kind, appWidgetId, bindingId) => CompanionWidgets.assignWidget(kind, appWidgetId, bindingId),
    requestAddQsTile: (slot) => CompanionWidgets.requestAddQsTile(slot),
    setShortcuts: (shortcuts) => CompanionWidgets.setShortcuts(JSON.stringify(shortcuts)),
  };
}
