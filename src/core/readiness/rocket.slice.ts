import {createSlice} from '@reduxjs/toolkit';

export const rocketSlice = createSlice({
  name: 'rocket',
  initialState: {},
  reducers: {},
});
