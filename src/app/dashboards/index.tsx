export { DashboardListScreen as default } from '../../features/dashboards/editor/dashboard-list-screen';
