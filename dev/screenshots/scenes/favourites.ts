import type { Scene } from '../scene';

const ENTITY_IDS = ['light.living_room_ceiling', 'cover.garage_door', 'lock.front_door', 'switch.coffee_maker'];

export const scenes: Scene[] = [
  {
    name: 'favourites',
    async run({ page, hub, navigate, capture }) {
      await navigate('/favourites');
      await page.getByText('No favourites').waitFor();
      await capture('favourites-empty');

      await page.evaluate((entityIds) => {
        const { connections, favourites } = window.preview.runtime;
        for (const { serverId } of connections.all.get()) for (const id of entityIds) favourites.add(serverId, id);
      }, ENTITY_IDS);
      hub.removeEntity('switch.coffee_maker');
      await page.getByText('Not found on your hub').waitFor();
      await capture('favourites-list');

      await hub.stop();
      await page.getByText('Offline – showing last known state').last().waitFor();
      await capture('favourites-offline');
    },
  },
];
