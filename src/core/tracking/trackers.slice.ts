import {createSlice} from '@reduxjs/toolkit';

export const trackersSlice = createSlice({
  name: 'trackers',
  initialState: {},
  reducers: {},
});
