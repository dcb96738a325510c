import { formatIdentifier, presentEntity, type Tone } from '../../../entities';
import { useEntity, useHome } from '../../../runtime/hooks';
import type { Card } from '../store/records';
import { useHasAllStates } from '../use-has-all-states';
import { CARD_KIND_TEXTS } from './texts';

export interface CardPresentation {
  title: string;
  subtitle: string;
  icon: string;
  tone: Tone;
  isGone: boolean;
}

/** How the editor names a card, also when its entity is gone. */
export function useCardPresentation({ entityId, kind }: Card): CardPresentation {
  const entity = useEntity(entityId);
  const home = useHome();
  const hasAllStates = useHasAllStates();
  if (!entity) {
    const title = formatIdentifier(entityId.slice(entityId.indexOf('.') + 1));
    return hasAllStates
      ? { title, subtitle: 'No longer on your hub', icon: 'alert-outline', tone: 'alert', isGone: true }
      : { title, subtitle: 'No saved state', icon: 'help', tone: 'neutral', isGone: false };
  }
  const { icon, tone } = presentEntity(entity, home);
  const subtitle = [CARD_KIND_TEXTS[kind].name, home.getArea(entityId)?.name].filter(Boolean).join(' · ');
  return { title: entity.friendlyName, subtitle, icon, tone, isGone: false };
}
