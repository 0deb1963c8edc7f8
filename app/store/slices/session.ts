import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Session} from '../../../contract';
import {appearanceChanged} from './appearance';

export type DeletionNews =
  | 'deletionUnderWay'
  | 'deletionUnfinished'
  | 'deletionNeedsSignIn'
  | 'accountDeleted'
  | 'accountWasGone';

export type Farewell = 'sessionEnded' | DeletionNews;

interface SessionState {
  phase: 'starting' | 'unreadable' | 'signedOut' | 'signedIn';
  /** What Welcome says of how the last session ended. */
  farewell: Farewell | null;
  /** A sign-in that waits for the user to finish or call off its deletion. */
  halfDeleted: Session | null;
  /** On this visit to Welcome. */
  languagePicked: boolean;
}

const initialState: SessionState = {
  phase: 'starting',
  farewell: null,
  halfDeleted: null,
  languagePicked: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (): SessionState => ({...initialState, phase: 'signedIn'}),
    signedOut: (
      _,
      {payload}: PayloadAction<Farewell | null>,
    ): SessionState => ({
      ...initialState,
      phase: 'signedOut',
      farewell: payload,
    }),
    storageUnreadable(state) {
      state.phase = 'unreadable';
    },
    halfDeletedFound(state, {payload}: PayloadAction<Session>) {
      state.halfDeleted = payload;
      state.farewell = null;
    },
    deletionReported(state, {payload}: PayloadAction<DeletionNews>) {
      if (state.phase === 'signedOut' && !state.halfDeleted) {
        state.farewell = payload;
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(appearanceChanged, state => {
      state.languagePicked = state.phase === 'signedOut';
    }),
});

export const {
  signedIn,
  signedOut,
  storageUnreadable,
  halfDeletedFound,
  deletionReported,
} = sessionSlice.actions;
