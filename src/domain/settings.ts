export type UnitSystem = 'metric' | 'imperial';

export type MapStyle = 'standard' | 'satellite' | 'grid';

export interface AppSettings {
  units: UnitSystem;
  voiceIntervalS: number;
  voiceOn: boolean;
  mapStyle: MapStyle;
}

export const DEFAULT_SETTINGS: AppSettings = {
  units: 'metric',
  voiceIntervalS: 10,
  voiceOn: true,
  mapStyle: 'standard',
};
