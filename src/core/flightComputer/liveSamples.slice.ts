import {createSlice} from '@reduxjs/toolkit';

export const liveSamplesSlice = createSlice({
  name: 'liveSamples',
  initialState: {},
  reducers: {},
});
