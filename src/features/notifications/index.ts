export { AlertsStep } from './alerts-step';
export const useUnreadCount = (): number => 0;
