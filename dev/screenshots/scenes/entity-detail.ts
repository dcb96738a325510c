import type { Scene, SceneContext } from '../scene';
import { waitForSkeleton } from '../steps';

/** Screenshot names and their entities, by scene. */
const ENTITY_SCENES = {
  main: {
    light: 'light.living_room_ceiling',
    climate: 'climate.living_room',
    'media-player': 'media_player.living_room_speaker',
    weather: 'weather.home',
  },
  power: {
    'light-colour': 'light.office_light_strip',
    'light-off': 'light.bedroom_bedside_lamp',
    'light-on-off': 'light.garden_path',
    switch: 'switch.bathroom_towel_rail',
    fan: 'fan.bedroom',
    siren: 'siren.indoor',
    remote: 'remote.bedroom_tv',
    automation: 'automation.lights_at_sunset',
    'input-boolean': 'input_boolean.guest_mode',
  },
  access: {
    cover: 'cover.living_room_blinds',
    'cover-tilt': 'cover.office_shutters',
    'cover-garage': 'cover.garage_door',
    valve: 'valve.garden_irrigation',
    lock: 'lock.front_door',
    alarm: 'alarm_control_panel.home',
    camera: 'camera.doorbell',
    image: 'image.last_visitor',
    group: 'group.entrance',
  },
  appliances: {
    'climate-range': 'climate.office',
    'water-heater': 'water_heater.hot_water',
    humidifier: 'humidifier.bedroom',
    'media-player-off': 'media_player.bedroom_tv',
    vacuum: 'vacuum.robot',
    'lawn-mower': 'lawn_mower.garden',
    update: 'update.doorbell_firmware',
    todo: 'todo.shopping_list',
    timer: 'timer.kitchen',
  },
  inputs: {
    select: 'select.dishwasher_programme',
    number: 'number.garden_watering_time',
    text: 'text.office_door_sign',
    password: 'input_text.guest_wifi_password',
    date: 'date.hot_water_service',
    time: 'time.hot_water_boost',
    datetime: 'datetime.hot_water_holiday_end',
    counter: 'counter.coffees',
    button: 'button.doorbell_chime',
  },
  other: {
    scene: 'scene.good_night',
    script: 'script.good_morning',
    person: 'person.alex',
    sensor: 'sensor.living_room_temperature',
    'binary-sensor': 'binary_sensor.kitchen_leak',
    'unknown-domain': 'aquarium.reef_tank',
    unavailable: 'switch.pond_pump',
  },
};

async function openEntity({ page, navigate }: SceneContext, entityId: string): Promise<void> {
  await navigate(`/entity/${entityId}`);
  await page.getByRole('button', { name: 'Details' }).waitFor();
  await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
}

const entityScenes = Object.entries(ENTITY_SCENES).map(([sceneName, entityIds]): Scene => ({
  name: `entity-${sceneName}`,
  async run(context) {
    for (const [name, entityId] of Object.entries(entityIds)) {
      await openEntity(context, entityId);
      await context.capture(`entity-${name}`);
    }
  },
}));

export const scenes: Scene[] = [
  ...entityScenes,
  {
    name: 'entity-states',
    async run(context) {
      const { page, hub, navigate, capture } = context;
      await openEntity(context, 'alarm_control_panel.home');
      await page.getByRole('button', { name: 'Disarm' }).click();
      await page.getByRole('button', { name: '1', exact: true }).click();
      await capture('entity-alarm-keypad');
      await page.getByRole('button', { name: 'Cancel' }).click();

      await openEntity(context, 'timer.kitchen');
      await page.getByRole('button', { name: 'Start' }).click();
      await page.getByRole('button', { name: 'Pause' }).waitFor();
      await capture('entity-timer-active');

      hub.setState('sensor.long', 'The collection of paper and cardboard has moved to Thursday morning', {
        friendly_name: 'Next waste collection for the whole street, as published by the council',
        collections: ['Paper and cardboard', 'Garden waste', 'Glass', 'Plastic and cartons'],
      });
      await openEntity(context, 'sensor.long');
      await page.getByRole('button', { name: 'Details' }).click();
      await capture('entity-long-content');
      await capture('entity-details', page.getByText('Entity ID'));

      await openEntity(context, 'weather.home');
      await capture('entity-forecast', page.getByLabel(/chance of precipitation/).nth(1));

      await openEntity(context, 'update.doorbell_firmware');
      hub.setState('update.doorbell_firmware', 'on', { in_progress: true, update_percentage: 40 });
      await capture('entity-update-installing', page.getByText('Installing', { exact: true }));

      await navigate('/entity/light.removed');
      await page.getByText('No longer on your hub').waitFor();
      await capture('entity-missing');

      await openEntity(context, 'climate.living_room');
      await hub.stop();
      await page.getByRole('radio', { name: 'Heat', disabled: true }).waitFor();
      await capture('entity-offline');
    },
  },
  {
    name: 'entity-member',
    user: 'member',
    async run(context) {
      await openEntity(context, 'update.doorbell_firmware');
      await context.capture('entity-update-member');
      context.hub.revokeTokens();
      await context.page.getByRole('button', { name: 'Sign in' }).waitFor();
      await context.capture('entity-signed-out');
    },
  },
  {
    name: 'entity-loading',
    async run({ page, hub, navigate, capture }) {
      hub.faults.beginStartup();
      await page.getByText('Your hub is starting').waitFor();
      await navigate('/entity/light.porch_lantern');
      await waitForSkeleton(page);
      await capture('entity-loading');
      hub.faults.finishStartup();
      await page.getByText('No longer on your hub').waitFor();

      hub.core.commands.suspend('weather/subscribe_forecast');
      await navigate('/entity/weather.home');
      await page.getByText(/^In the last 24 hours/).waitFor();
      await capture('entity-forecast-loading', page.getByRole('progressbar'));
    },
  },
];
