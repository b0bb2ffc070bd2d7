import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {type AppSettings, DEFAULT_SETTINGS} from '../domain/settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (state, action: PayloadAction<Partial<AppSettings>>) => {
      Object.assign(state, action.payload);
    },
  },
});

export const {settingsChanged} = settingsSlice.actions;
