import { type ReactNode, useState } from 'react';
import { isObject } from '../../../common/parse';
import {
  type EntityState,
  formatDuration,
  formatIdentifier,
  formatPercent,
  hasFeature,
  SIREN_FEATURES,
} from '../../../entities';
import { Hero, StateHeader } from '../controls/hero';
import { LargeSwitch } from '../controls/large-switch';
import { OptionRow } from '../controls/option-row';
import { useDetail } from '../detail-context';

type SettingName = 'tone' | 'volume_level' | 'duration';
type Choice = { label: string; value?: string | number };

const VOLUME_LEVELS = [0.1, 0.25, 0.5, 0.75, 1];
const DURATIONS_SECONDS = [1, 5, 15, 60, 300];
const DEFAULT_CHOICE: Choice = { label: "The siren's default" };

/** `available_tones` is a list of tones, or an object with the name of each numbered tone. The hub accepts the names. */
function getToneChoices(siren: EntityState): Choice[] {
  const tones = siren.attributes.available_tones;
  const values: unknown[] = Array.isArray(tones) ? tones : isObject(tones) ? Object.values(tones) : [];
  return values
    .filter((value) => typeof value === 'string' || typeof value === 'number')
    .map((value) => ({ label: formatIdentifier(String(value)), value }));
}

/** A siren has no stored settings: they are fields of `turn_on`, and apply the next time it is turned on here. */
export function SirenControls(): ReactNode {
  const { entity, home, callService } = useDetail();
  const [fields, setFields] = useState<Partial<Record<SettingName, Choice['value']>>>({});
  const isOn = entity.state === 'on';
  const canToggle = hasFeature(entity, isOn ? SIREN_FEATURES.turnOff : SIREN_FEATURES.turnOn);
  const toggleSiren = (): void => void (isOn ? callService('turn_off') : callService('turn_on', fields));

  function renderSetting(name: SettingName, title: string, icon: string, choices: Choice[]): ReactNode {
    const options = [DEFAULT_CHOICE, ...choices].map(({ label, value }) => ({
      label,
      isSelected: fields[name] === value,
      onSelect: () => setFields({ ...fields, [name]: value }),
    }));
    return <OptionRow title={title} icon={icon} options={options} />;
  }

  const volumes = VOLUME_LEVELS.map((value) => ({ label: formatPercent(value * 100, home.locale), value }));
  const durations = DURATIONS_SECONDS.map((value) => ({ label: formatDuration(value), value }));
  return (
    <>
      <Hero>
        <StateHeader />
        <LargeSwitch label="Power" isOn={isOn} onToggle={canToggle ? toggleSiren : undefined} />
      </Hero>
      {hasFeature(entity, SIREN_FEATURES.tones) && renderSetting('tone', 'Tone', 'music-note', getToneChoices(entity))}
      {hasFeature(entity, SIREN_FEATURES.volume) && renderSetting('volume_level', 'Volume', 'volume-high', volumes)}
      {hasFeature(entity, SIREN_FEATURES.duration) && renderSetting('duration', 'Duration', 'timer-outline', durations)}
    </>
  );
}
