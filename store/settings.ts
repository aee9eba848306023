import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {SCOPE_KINDS, type ScopeKind} from '../media/scopes/Scopes';
import type {RecordFormat, Records} from './recordStorage';

export const THEMES = ['auto', 'light', 'dark'] as const;

export interface Settings {
  theme: (typeof THEMES)[number];
  defaultScope: ScopeKind;
}

const DEFAULTS: Settings = {theme: 'auto', defaultScope: 'waveform'};

export const settingsFormat: RecordFormat<Settings> = {
  version: 1,
  revive: stored => ({
    theme: THEMES.find(theme => theme === stored.theme) ?? DEFAULTS.theme,
    defaultScope:
      SCOPE_KINDS.find(scope => scope === stored.defaultScope) ??
      DEFAULTS.defaultScope,
  }),
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {records: []} as Records<Settings>,
  reducers: {
    settingsSaved: (_, {payload}: PayloadAction<Settings>) => ({
      records: [payload],
    }),
  },
  selectors: {selectSettings: state => state.records[0] ?? DEFAULTS},
});

export const {settingsSaved} = settingsSlice.actions;
export const {selectSettings} = settingsSlice.selectors;
