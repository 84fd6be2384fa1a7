import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { ledgerSlice } from './ledgerSlice';
import { outboxSlice } from './outboxSlice';
import { themeSlice } from './themeSlice';
import { userSlice } from './userSlice';

export const store = configureStore({
  reducer: combineSlices(userSlice, themeSlice, outboxSlice, ledgerSlice),
});
