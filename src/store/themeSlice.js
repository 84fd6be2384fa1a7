import { createSlice } from '@reduxjs/toolkit';

export const themeSlice = createSlice({
  name: 'theme',
  initialState: { choice: 'system' },
  reducers: {
    themeChosen: (state, { payload }) => {
      state.choice = payload;
    },
  },
});

export const { themeChosen } = themeSlice.actions;
