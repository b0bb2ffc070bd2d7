import {createSlice} from '@reduxjs/toolkit';

export const importsSlice = createSlice({
  name: 'imports',
  initialState: {},
  reducers: {},
});
