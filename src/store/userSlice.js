import { createSlice } from '@reduxjs/toolkit';

export const userSlice = createSlice({
  name: 'user',
  initialState: {
    status: 'starting',
    user: null,
    server: null,
    // Why the last session ended, for the Sign-in screen to show.
    notice: null,
    offerPassword: false,
  },
  reducers: {
    signedIn: (
      _state,
      { payload: { user, server, offerPassword = false } },
    ) => ({
      status: 'signedIn',
      user,
      server,
      notice: null,
      offerPassword,
    }),
    signedOut: (_state, { payload: { server, notice = null } }) => ({
      status: 'signedOut',
      user: null,
      server,
      notice,
      offerPassword: false,
    }),
    userChanged: (state, { payload }) => {
      state.user = payload;
    },
    passwordOfferClosed: state => {
      state.offerPassword = false;
    },
  },
});

export const { signedIn, signedOut, userChanged, passwordOfferClosed } =
  userSlice.actions;

/** Names the signed-in user on their server, for what the device keeps apart for each. */
export const ownerOf = ({ user: { user, server } }) =>
  user ? `${server} ${user.id}` : null;
