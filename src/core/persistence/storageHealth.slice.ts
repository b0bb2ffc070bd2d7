import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface StorageHealthState {
  /** Slices whose stored value could not be read or migrated at this launch. */
  unreadableSlices: string[];
  hasUnsavedChanges: boolean;
}

const initialState: StorageHealthState = {
  unreadableSlices: [],
  hasUnsavedChanges: false,
};

export const storageHealthSlice = createSlice({
  name: 'storageHealth',
  initialState,
  reducers: {
    sliceFoundUnreadable: (state, action: PayloadAction<string>) => {
      state.unreadableSlices.push(action.payload);
    },
    writeFinished: (state, action: PayloadAction<{isSaved: boolean}>) => {
      state.hasUnsavedChanges = !action.payload.isSaved;
    },
  },
});

export const {sliceFoundUnreadable, writeFinished} = storageHealthSlice.actions;
