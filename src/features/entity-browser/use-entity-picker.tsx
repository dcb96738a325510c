import type { EntityState } from '../../entities';
import { useConnection } from '../../runtime/hooks';
import { Sheet, useOverlays } from '../../ui';
import { ServerScope } from '../controls';
import { EntityBrowser } from './entity-browser';
import { EntityRow } from './entity-row';

export interface PickerOptions {
  title: string;
  isIncluded?(entity: EntityState): boolean;
}

/** Returns a function that lets the user pick an entity of the server in scope. It resolves with the entity's id. */
export function useEntityPicker(): (options: PickerOptions) => Promise<string | undefined> {
  const { showSheet } = useOverlays();
  const { serverId } = useConnection();
  return ({ title, isIncluded }) =>
    showSheet<string>((close) => (
      <Sheet isTall title={title} onDismiss={() => close()}>
        <ServerScope serverId={serverId}>
          <EntityBrowser
            isIncluded={isIncluded}
            renderRow={(entityId) => <EntityRow entityId={entityId} onPress={() => close(entityId)} />}
          />
        </ServerScope>
      </Sheet>
    ));
}
