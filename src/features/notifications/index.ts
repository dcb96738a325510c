export { AlertCard } from './alert-card';
export { AlertsStep } from './alerts-step';
export { useUnreadCount } from './hooks';
export { useTrayNavigation } from './use-alert-commands';
