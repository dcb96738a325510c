import type { ReactNode } from 'react';
import { DashboardScreen } from '../../features/dashboards/dashboard-screen';
import { HomeScreen } from '../../features/tv/home-screen';

export default function HomeRoute(): ReactNode {
  return <HomeScreen dashboard={<DashboardScreen />} />;
}
