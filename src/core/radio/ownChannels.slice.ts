import {createSlice} from '@reduxjs/toolkit';

export const ownChannelsSlice = createSlice({
  name: 'ownChannels',
  initialState: {},
  reducers: {},
});
