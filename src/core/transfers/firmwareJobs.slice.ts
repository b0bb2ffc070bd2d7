import {createSlice} from '@reduxjs/toolkit';

export const firmwareJobsSlice = createSlice({
  name: 'firmwareJobs',
  initialState: {},
  reducers: {},
});
