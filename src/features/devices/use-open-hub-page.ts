import { AppError } from '../../common/app-error';
import { useRuntime } from '../../runtime/context';
import { useConnection } from '../../runtime/hooks';
import { useOverlays } from '../../ui';

/** Lists the hub's integrations and its discoveries. */
export const INTEGRATIONS_PAGE_PATH = '/config/integrations/dashboard';

/** Returns a function that opens a path of the hub's web page, at the address in use, or an absolute URL. */
export function useOpenHubPage(): (location: string) => void {
  const { device } = useRuntime().platform;
  const connection = useConnection();
  const { runReportingErrors } = useOverlays();
  return (location) =>
    void runReportingErrors(() => {
      const session = connection.session.get();
      if (!session) throw new AppError('offline', `serverId=${connection.serverId} has no address in use.`);
      return device.openBrowser(location.startsWith('/') ? session.address.url + location : location);
    });
}
