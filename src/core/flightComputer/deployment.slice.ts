import {createSlice} from '@reduxjs/toolkit';

export const deploymentSlice = createSlice({
  name: 'deployment',
  initialState: {},
  reducers: {},
});
