import { type ComponentType, createElement, type ReactNode } from 'react';
import { useDetail } from '../detail-context';
import { AlarmControls } from './alarm';
import { CameraControls } from './camera';
import { ClimateControls } from './climate';
import { CoverControls } from './cover';
import { DateTimeControls } from './date-time';
import { FanControls } from './fan';
import { GenericControls } from './generic';
import { HumidifierControls } from './humidifier';
import { LightControls } from './light';
import { LockControls } from './lock';
import { MediaPlayerControls } from './media-player';
import { CounterControls, NumberControls } from './number';
import { PersonControls } from './person';
import { ImageControls } from './picture';
import { RemoteControls } from './remote';
import { LawnMowerControls, VacuumControls } from './robots';
import { SelectControls } from './select';
import { SirenControls } from './siren';
import { GroupControls, SwitchControls } from './switch';
import { TextControls } from './text';
import { TimerControls } from './timer';
import { TodoControls } from './todo';
import { AutomationControls, ButtonControls, SceneControls, ScriptControls } from './triggers';
import { UpdateControls } from './update';
import { WaterHeaterControls } from './water-heater';
import { WeatherControls } from './weather';

/** Every other domain, `sensor` and `binary_sensor` included, gets `GenericControls`. */
const CONTROLS_BY_DOMAIN = new Map<string, ComponentType>([
  ['alarm_control_panel', AlarmControls],
  ['automation', AutomationControls],
  ['button', ButtonControls],
  ['camera', CameraControls],
  ['climate', ClimateControls],
  ['counter', CounterControls],
  ['cover', CoverControls],
  ['date', DateTimeControls],
  ['datetime', DateTimeControls],
  ['device_tracker', PersonControls],
  ['fan', FanControls],
  ['group', GroupControls],
  ['humidifier', HumidifierControls],
  ['image', ImageControls],
  ['input_boolean', SwitchControls],
  ['input_button', ButtonControls],
  ['input_datetime', DateTimeControls],
  ['input_number', NumberControls],
  ['input_select', SelectControls],
  ['input_text', TextControls],
  ['lawn_mower', LawnMowerControls],
  ['light', LightControls],
  ['lock', LockControls],
  ['media_player', MediaPlayerControls],
  ['number', NumberControls],
  ['person', PersonControls],
  ['remote', RemoteControls],
  ['scene', SceneControls],
  ['script', ScriptControls],
  ['select', SelectControls],
  ['siren', SirenControls],
  ['switch', SwitchControls],
  ['text', TextControls],
  ['time', DateTimeControls],
  ['timer', TimerControls],
  ['todo', TodoControls],
  ['update', UpdateControls],
  ['vacuum', VacuumControls],
  ['valve', CoverControls],
  ['water_heater', WaterHeaterControls],
  ['weather', WeatherControls],
]);

export function DomainControls(): ReactNode {
  return createElement(CONTROLS_BY_DOMAIN.get(useDetail().entity.domain) ?? GenericControls);
}
