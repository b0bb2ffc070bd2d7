import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {
  ImportProgress,
  ImportResult,
} from '../../domain/flights/importResult';

interface ImportsState {
  /** Null while no import is running. */
  progress: ImportProgress | null;
  /** One entry per file of the last import, until the user dismisses them. */
  results: ImportResult[];
}

const initialState: ImportsState = {progress: null, results: []};

export const importsSlice = createSlice({
  name: 'imports',
  initialState,
  reducers: {
    importProgressed: (_state, {payload}: PayloadAction<ImportProgress>) => ({
      progress: payload,
      results: [],
    }),
    importFinished: (_state, {payload}: PayloadAction<ImportResult[]>) => ({
      progress: null,
      results: payload,
    }),
    importResultsDismissed: state => {
      state.results = [];
    },
  },
});

export const {importProgressed, importFinished, importResultsDismissed} =
  importsSlice.actions;
