import {createSlice} from '@reduxjs/toolkit';

export const armingSlice = createSlice({
  name: 'arming',
  initialState: {},
  reducers: {},
});
