import {
  createFailure,
  hasFeature,
  PERCENT_FIELD,
  requireField,
  TEXT_FIELD,
  type DomainServices,
  type ServiceDefinition,
  type ServiceEntity,
  type StateChange,
} from './definition';

/** The code of every lock and alarm panel that has a `code_format`. */
const ACCESS_CODE = '1234';

const POSITION_FEATURE = 4;

function moveTo(entity: ServiceEntity, position: number): StateChange {
  return {
    state: position > 0 ? 'open' : 'closed',
    attributes: hasFeature(entity, POSITION_FEATURE) ? { current_position: position } : {},
  };
}

function definePositionServices(domain: string): DomainServices {
  return {
    [`open_${domain}`]: { features: 1, apply: (entity) => moveTo(entity, 100) },
    [`close_${domain}`]: { features: 2, apply: (entity) => moveTo(entity, 0) },
    [`stop_${domain}`]: { features: 8, apply: ({ state }) => ({ state: state === 'closed' ? 'closed' : 'open' }) },
    [`set_${domain}_position`]: {
      features: POSITION_FEATURE,
      fields: { position: requireField(PERCENT_FIELD) },
      apply: (entity, data) => moveTo(entity, Number(data.position)),
    },
    toggle: { features: 3, apply: (entity) => moveTo(entity, entity.state === 'closed' ? 100 : 0) },
  };
}

function defineCodeService(
  state: string,
  requiresCode: (entity: ServiceEntity) => boolean,
  features?: number,
): ServiceDefinition {
  return {
    features,
    fields: { code: TEXT_FIELD },
    apply: (entity, data) =>
      requiresCode(entity) && String(data.code) !== ACCESS_CODE
        ? createFailure(`Invalid code for ${entity.entityId}`)
        : { state },
  };
}

function hasCode(entity: ServiceEntity): boolean {
  return typeof entity.attributes.code_format === 'string';
}

function requiresArmCode(entity: ServiceEntity): boolean {
  return hasCode(entity) && entity.attributes.code_arm_required === true;
}

export const ACCESS_SERVICES: Record<string, DomainServices> = {
  cover: {
    ...definePositionServices('cover'),
    open_cover_tilt: { features: 16, apply: () => ({ attributes: { current_tilt_position: 100 } }) },
    close_cover_tilt: { features: 32, apply: () => ({ attributes: { current_tilt_position: 0 } }) },
    stop_cover_tilt: { features: 64, apply: () => ({}) },
    set_cover_tilt_position: {
      features: 128,
      fields: { tilt_position: requireField(PERCENT_FIELD) },
      apply: (_, data) => ({ attributes: { current_tilt_position: Number(data.tilt_position) } }),
    },
  },
  valve: definePositionServices('valve'),
  lock: {
    lock: defineCodeService('locked', hasCode),
    unlock: defineCodeService('unlocked', hasCode),
    open: defineCodeService('open', hasCode, 1),
  },
  alarm_control_panel: {
    alarm_disarm: defineCodeService('disarmed', hasCode),
    alarm_arm_home: defineCodeService('armed_home', requiresArmCode, 1),
    alarm_arm_away: defineCodeService('armed_away', requiresArmCode, 2),
    alarm_arm_night: defineCodeService('armed_night', requiresArmCode, 4),
    alarm_trigger: defineCodeService('triggered', () => false, 8),
    alarm_arm_custom_bypass: defineCodeService('armed_custom_bypass', requiresArmCode, 16),
    alarm_arm_vacation: defineCodeService('armed_vacation', requiresArmCode, 32),
  },
};
