import {createSlice} from '@reduxjs/toolkit';

export const phoneSlice = createSlice({
  name: 'phone',
  initialState: {},
  reducers: {},
});
