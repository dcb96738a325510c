import { getBooleanAttribute, getStringAttribute } from '../attributes';
import { ALARM_FEATURES } from '../features';
import { createServiceCall } from '../service-call';
import { getTableValue } from '../table';
import { createSupportedCall, createTransitionPredictor, type DomainDefinition } from './definition';

/** Matches a regular expression that consists only of digit classes, quantifiers, groups and anchors. */
const DIGITS_ONLY_PATTERN = /^(?:\\d|\[\d-\d\]|\{\d*,?\d*\}|\(\?:|[\d^$()|+*?])+$/;
const LOCK_DEFAULT_SERVICES = { locked: 'unlock', unlocked: 'lock', open: 'lock', jammed: 'lock' };
const ARM_MODES = ['home', 'away', 'night', 'vacation', 'custom_bypass'];

export const LOCK: DomainDefinition = {
  label: 'Locks',
  icon: 'lock',
  stateIcons: {
    unlocked: 'lock-open-variant',
    open: 'door-open',
    locking: 'lock-clock',
    unlocking: 'lock-clock',
    opening: 'lock-clock',
    jammed: 'lock-alert',
  },
  tones: {
    locked: 'secure',
    unlocked: 'alert',
    open: 'alert',
    jammed: 'alert',
    locking: 'transition',
    unlocking: 'transition',
    opening: 'transition',
  },
  getDefaultAction(lock) {
    const service = getTableValue(LOCK_DEFAULT_SERVICES, lock.state);
    return service ? createServiceCall(lock.entityId, service) : null;
  },
  predictors: {
    lock: createTransitionPredictor('locking', 'locked'),
    unlock: createTransitionPredictor('unlocking', 'unlocked'),
    open: createTransitionPredictor('opening', 'open'),
  },
  getCodeFormat(lock) {
    // The `code_format` of a lock is a regular expression.
    const pattern = getStringAttribute(lock, 'code_format');
    if (!pattern) return null;
    return DIGITS_ONLY_PATTERN.test(pattern) ? 'number' : 'text';
  },
};

export const ALARM_CONTROL_PANEL: DomainDefinition = {
  label: 'Alarms',
  icon: 'shield',
  stateIcons: {
    disarmed: 'shield-off-outline',
    armed_home: 'shield-home',
    armed_away: 'shield-lock',
    armed_night: 'shield-moon',
    armed_vacation: 'shield-airplane',
    armed_custom_bypass: 'shield-half-full',
    arming: 'shield-sync',
    disarming: 'shield-sync',
    pending: 'shield-alert',
    triggered: 'bell-ring',
  },
  tones: { arming: 'transition', disarming: 'transition', pending: 'transition', triggered: 'alert' },
  getTone: (_, state) => (state.startsWith('armed_') ? 'secure' : undefined),
  getDefaultAction(alarm) {
    if (alarm.state === 'unknown' || alarm.state === 'disarming') return null;
    if (alarm.state !== 'disarmed') return createServiceCall(alarm.entityId, 'alarm_disarm');
    return (
      createSupportedCall(alarm, 'alarm_arm_away', ALARM_FEATURES.armAway) ??
      createSupportedCall(alarm, 'alarm_arm_home', ALARM_FEATURES.armHome) ??
      createSupportedCall(alarm, 'alarm_arm_night', ALARM_FEATURES.armNight)
    );
  },
  predictors: {
    alarm_disarm: createTransitionPredictor('disarming', 'disarmed'),
    ...Object.fromEntries(
      ARM_MODES.map((mode) => [`alarm_arm_${mode}`, createTransitionPredictor('arming', `armed_${mode}`)]),
    ),
  },
  getCodeFormat(alarm, service) {
    const format = getStringAttribute(alarm, 'code_format');
    const isCodeRequired =
      service === 'alarm_disarm' ||
      (service.startsWith('alarm_arm_') && getBooleanAttribute(alarm, 'code_arm_required') === true);
    if (!format || !isCodeRequired) return null;
    return format === 'number' ? 'number' : 'text';
  },
};
