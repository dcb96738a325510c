import { createContext, type ReactNode, use, useState } from 'react';
import { Emitter } from '../../common/emitter';
import type { Home } from '../../connection/home-registry';
import {
  createServiceCall,
  type EntityPresentation,
  type EntityState,
  presentEntity,
  type ServiceCall,
} from '../../entities';
import { useCanControl, useHome } from '../../runtime/hooks';
import { useRunAction } from '../controls';

/** What the controls of one entity share. Each function resolves with whether the hub confirmed the call. */
export interface Detail {
  entity: EntityState;
  presentation: EntityPresentation;
  home: Home;
  /** The hub is offline or the entity is unavailable. */
  isDisabled: boolean;
  /** Runs the call of a button. */
  runCall(call: ServiceCall): Promise<boolean>;
  /** Like `runCall`, for a service of the entity's own domain. */
  callService(service: string, data?: ServiceCall['data']): Promise<boolean>;
  /** Like `callService`, for a value of a slider or a dial: without a vibration, and without `onButtonCall`. */
  sendValue(service: string, data?: ServiceCall['data']): Promise<boolean>;
  /** Emits before a button's call, which supersedes the values that sliders hold. */
  onButtonCall: Emitter;
}

const DetailContext = createContext<Detail | null>(null);

export function DetailProvider({ entity, children }: { entity: EntityState; children: ReactNode }): ReactNode {
  const home = useHome();
  const canControl = useCanControl();
  const runAction = useRunAction();
  const [onButtonCall] = useState(() => new Emitter());
  const presentation = presentEntity(entity, home);

  function runCall(call: ServiceCall): Promise<boolean> {
    onButtonCall.emit();
    return runAction(call);
  }

  const detail: Detail = {
    entity,
    presentation,
    home,
    isDisabled: !canControl || !presentation.isAvailable,
    runCall,
    callService: (service, data) => runCall(createServiceCall(entity.entityId, service, data)),
    sendValue: (service, data) => runAction(createServiceCall(entity.entityId, service, data), { isSilent: true }),
    onButtonCall,
  };
  return <DetailContext value={detail}>{children}</DetailContext>;
}

export function useDetail(): Detail {
  const detail = use(DetailContext);
  if (!detail) throw new Error('useDetail needs a DetailProvider.');
  return detail;
}
