import {createSlice} from '@reduxjs/toolkit';

export const armingHistorySlice = createSlice({
  name: 'armingHistory',
  initialState: {},
  reducers: {},
});
