import { createSlice } from '@reduxjs/toolkit';

/** A read-only mirror of the signed-in user's outbox, for screens. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: [],
  reducers: { mirrored: (_items, { payload }) => payload },
});
