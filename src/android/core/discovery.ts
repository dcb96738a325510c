import Zeroconf from 'react-native-zeroconf';

import type { Discovery } from '../../platform/core';

export function createDiscovery(): Discovery {
  return {
    startScan(onService, onError) {
      const zeroconf = new Zeroconf();
      zeroconf.on('resolved', ({ name, addresses, port, txt }) => onService({ name, addresses, port, txt }));
      zeroconf.on('error', (error) => {
        // An error with a serviceName concerns one advertisement, and the scan continues.
        if (error.serviceName === undefined) onError(error);
      });
      zeroconf.scan({ type: 'home-assistant', protocol: 'tcp' });

      return () => {
        zeroconf.stop();
        zeroconf.removeDeviceListeners();
      };
    },
  };
}
