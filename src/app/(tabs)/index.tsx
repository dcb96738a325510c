export { DashboardScreen as default } from '../../features/dashboards/dashboard-screen';
