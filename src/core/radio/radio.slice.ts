import {createSlice} from '@reduxjs/toolkit';

export const radioSlice = createSlice({
  name: 'radio',
  initialState: {},
  reducers: {},
});
