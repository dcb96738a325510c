/** Payloads as automations for the official app write them, by the label of their button. */
export const SAMPLE_ALERTS = {
  Leak: {
    title: 'Leak detected',
    message: 'Water under the kitchen sink.',
    data: {
      channel: 'Alarms',
      importance: 'high',
      color: 'red',
      notification_icon: 'mdi:water-alert',
      actions: [
        { action: 'CLOSE_VALVE', title: 'Close valve' },
        { action: 'IGNORE', title: 'Ignore' },
      ],
    },
  },
  Garage: {
    title: 'Garage still open',
    message: 'It has been open for 20 minutes.',
    data: {
      tag: 'garage',
      color: '#ff9800',
      notification_icon: 'mdi:garage-open',
      actions: [
        { action: 'CLOSE_GARAGE', title: 'Close garage', authenticationRequired: true },
        { action: 'SNOOZE', title: 'Snooze' },
      ],
    },
  },
  'Clear garage': { message: 'clear_notification', data: { tag: 'garage' } },
  Doorbell: {
    title: 'Someone is at the door',
    message: 'Front door bell pressed.',
    data: { color: 'purple', notification_icon: 'mdi:doorbell', actions: [{ action: 'REPLY', title: 'Reply' }] },
  },
  Laundry: {
    title: 'Washing machine',
    message: 'Rinsing',
    data: { tag: 'laundry', color: 'blue', notification_icon: 'mdi:washing-machine', progress: 72, alert_once: true },
  },
  'Unsupported command': { message: 'command_flashlight', data: { command: 'turn_on' } },
};
