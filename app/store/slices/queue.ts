import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {signedOut} from './session';

/** What holds photos up without being their fault. `offline` is any silence. */
export type Obstacle = 'offline' | 'busy' | 'serverFull' | 'storage';

interface QueueState {
  activeId: string | null;
  /** How much of the active photo has gone, while it is being uploaded. */
  sentShare: number | null;
  obstacle: Obstacle | null;
  /** Out of sight but still stored, for as long as Undo is offered. */
  discardedIds: string[];
  /** The device's own opinion, which is only a hint. */
  seemsOnline: boolean;
}

const initialState: QueueState = {
  activeId: null,
  sentShare: null,
  obstacle: null,
  discardedIds: [],
  seemsOnline: true,
};

/** Cuts a pause short, as when the app returns to the foreground. */
export const queueNudged = createAction('queue/nudged');

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    sendingStarted(state, {payload}: PayloadAction<string>) {
      state.activeId = payload;
    },
    uploadAdvanced(state, {payload}: PayloadAction<number>) {
      state.sentShare = payload;
    },
    uploadEnded(state) {
      state.sentShare = null;
    },
    discardStarted(state, {payload}: PayloadAction<string>) {
      state.discardedIds.push(payload);
    },
    discardEnded(state, {payload}: PayloadAction<string>) {
      state.discardedIds = state.discardedIds.filter(id => id !== payload);
    },
    sendingEnded(state, {payload}: PayloadAction<Obstacle | null>) {
      state.activeId = null;
      state.obstacle = payload;
    },
    connectionChanged(state, {payload}: PayloadAction<boolean>) {
      state.seemsOnline = payload;
      if (payload && state.obstacle === 'offline') {
        state.obstacle = null;
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(signedOut, ({seemsOnline}) => ({
      ...initialState,
      seemsOnline,
    })),
});

export const {
  sendingStarted,
  uploadAdvanced,
  uploadEnded,
  sendingEnded,
  discardStarted,
  discardEnded,
  connectionChanged,
} = queueSlice.actions;
