export interface FakeEntity {
  entityId: string;
  state: string;
  attributes: Record<string, unknown>;
  /** How long before the hub's start the state last changed. */
  ageSeconds: number;
  /** Absent for an entity that is not in the entity registry. */
  registry?: {
    platform: string;
    deviceId?: string;
    areaId?: string;
    labelIds?: string[];
    category?: 'config' | 'diagnostic';
    isHidden?: boolean;
    icon?: string;
    precision?: number;
    translationKey?: string;
  };
}

export interface FakeDevice {
  id: string;
  name: string;
  integration: string;
  areaId?: string;
  manufacturer?: string;
  model?: string;
}

export interface FakeArea {
  id: string;
  name: string;
  icon?: string;
  floorId?: string;
  temperatureEntityId?: string;
  humidityEntityId?: string;
}

export interface FakeFloor {
  id: string;
  name: string;
  level: number;
}

export interface FakeHome {
  name: string;
  floors: FakeFloor[];
  areas: FakeArea[];
  devices: FakeDevice[];
  entities: FakeEntity[];
}
