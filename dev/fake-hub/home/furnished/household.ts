import { createEntity, HOUR_SECONDS } from '../entity-factories';
import type { FakeEntity } from '../types';
import { formatPastTimestamp } from './device-factories';

const HOME_LOCATION = { latitude: 52.3731, longitude: 4.8922 };
const WORK_LOCATION = { latitude: 52.3386, longitude: 4.8721 };

function removeRegistryEntry(entity: FakeEntity): FakeEntity {
  return { ...entity, registry: undefined };
}

function createAutomation(objectId: string, name: string, state: string, lastTriggered: string | null): FakeEntity {
  return createEntity(`automation.${objectId}`, name, state, {
    id: objectId,
    last_triggered: lastTriggered,
    mode: 'single',
    current: 0,
  });
}

/** Creates the entities that belong to no device. */
export function createHouseholdEntities(nowMs: number): FakeEntity[] {
  const formatHoursAgo = (hours: number): string => formatPastTimestamp(nowMs, hours * HOUR_SECONDS);
  return [
    createEntity('weather.home', 'Forecast', 'partlycloudy', {
      supported_features: 3,
      temperature: 12,
      temperature_unit: '°C',
      humidity: 76,
      pressure: 1014,
      pressure_unit: 'hPa',
      wind_speed: 17,
      wind_speed_unit: 'km/h',
      wind_bearing: 230,
      precipitation_unit: 'mm',
    }),
    createEntity('person.alex', 'Alex', 'home', { ...HOME_LOCATION, gps_accuracy: 12, in_zones: ['zone.home'] }),
    createEntity('person.sam', 'Sam', 'home', { ...HOME_LOCATION, gps_accuracy: 20, in_zones: ['zone.home'] }),
    createEntity('person.robin', 'Robin', 'Work', { ...WORK_LOCATION, gps_accuracy: 15, in_zones: ['zone.work'] }),
    removeRegistryEntry(
      createEntity('zone.home', 'Home', '2', {
        ...HOME_LOCATION,
        radius: 100,
        passive: false,
        persons: ['person.alex', 'person.sam'],
        icon: 'mdi:home',
      }),
    ),
    createEntity('zone.work', 'Work', '1', {
      ...WORK_LOCATION,
      radius: 150,
      passive: false,
      persons: ['person.robin'],
      icon: 'mdi:briefcase',
    }),
    removeRegistryEntry(
      createEntity('group.entrance', 'Entrance', 'locked', {
        entity_id: ['lock.front_door', 'lock.back_door'],
        order: 0,
      }),
    ),
    createEntity('scene.good_night', 'Good night', formatHoursAgo(21), {
      id: 'good_night',
      entity_id: ['light.living_room_ceiling', 'light.kitchen_spotlights', 'lock.front_door'],
      icon: 'mdi:weather-night',
    }),
    createEntity('scene.movie_night', 'Movie night', 'unknown', {
      id: 'movie_night',
      entity_id: ['light.living_room_ceiling', 'light.living_room_floor_lamp'],
      icon: 'mdi:movie-open',
    }),
    createEntity('script.good_morning', 'Good morning', 'off', {
      last_triggered: formatHoursAgo(13),
      mode: 'single',
      current: 0,
      icon: 'mdi:weather-sunset-up',
    }),
    createEntity('script.announce_dinner', 'Announce dinner', 'off', {
      last_triggered: null,
      mode: 'single',
      current: 0,
      icon: 'mdi:silverware-fork-knife',
    }),
    createAutomation('lights_at_sunset', 'Lights on at sunset', 'on', formatHoursAgo(2)),
    createAutomation('lock_up_at_night', 'Lock up at night', 'on', formatHoursAgo(21)),
    createAutomation('leak_alert', 'Close the mains on a leak', 'on', null),
    createAutomation('water_the_garden', 'Water the garden', 'off', formatHoursAgo(290)),
    createEntity('input_boolean.guest_mode', 'Guest mode', 'off', { icon: 'mdi:account-heart' }),
    createEntity('input_button.feed_the_cat', 'Feed the cat', formatHoursAgo(3), { icon: 'mdi:cat' }),
    createEntity('input_select.house_mode', 'House mode', 'Evening', {
      options: ['Morning', 'Day', 'Evening', 'Night'],
    }),
    createEntity('input_number.night_brightness', 'Night brightness', '20.0', {
      min: 0,
      max: 100,
      step: 5,
      mode: 'slider',
      unit_of_measurement: '%',
    }),
    createEntity('input_text.guest_wifi_password', 'Guest Wi-Fi password', 'tulip-canal-42', {
      min: 8,
      max: 63,
      pattern: null,
      mode: 'password',
    }),
    createEntity('input_datetime.wake_up', 'Wake-up time', '06:45:00', { has_date: false, has_time: true }),
    createEntity('timer.kitchen', 'Kitchen Timer', 'idle', { duration: '0:10:00' }, { areaId: 'kitchen' }),
    createEntity('counter.coffees', 'Coffees today', '2', { initial: 0, step: 1, minimum: 0, maximum: 20 }),
    createEntity('todo.shopping_list', 'Shopping list', '3', { supported_features: 15, icon: 'mdi:cart' }),
    removeRegistryEntry(
      createEntity('aquarium.reef_tank', 'Reef tank', 'feeding_time', { salinity: 35, lights: ['blue', 'white'] }),
    ),
  ];
}
