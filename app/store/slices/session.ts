import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export type Farewell = 'sessionEnded' | 'accountDeleted';

interface SessionState {
  phase: 'starting' | 'unreadable' | 'signedOut' | 'signedIn';
  /** What Welcome says of how the last session ended. */
  farewell: Farewell | null;
  deletionUnfinished: boolean;
}

const initialState: SessionState = {
  phase: 'starting',
  farewell: null,
  deletionUnfinished: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn(state) {
      state.phase = 'signedIn';
      state.farewell = null;
    },
    signedOut(state, {payload}: PayloadAction<Farewell | null>) {
      state.phase = 'signedOut';
      state.farewell = payload;
    },
    storageUnreadable(state) {
      state.phase = 'unreadable';
    },
    deletionAttempted(state, {payload}: PayloadAction<{finished: boolean}>) {
      state.deletionUnfinished = !payload.finished;
      if (payload.finished && state.phase === 'signedOut') {
        state.farewell = 'accountDeleted';
      }
    },
  },
});

export const {signedIn, signedOut, storageUnreadable, deletionAttempted} =
  sessionSlice.actions;
