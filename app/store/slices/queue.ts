import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {signedOut} from './session';

/** What holds photos up without being their fault. */
export type Obstacle = 'offline' | 'busy' | 'storage';

interface QueueState {
  activeId: string | null;
  obstacle: Obstacle | null;
  /** The device's own opinion, which is only a hint. */
  seemsOnline: boolean;
}

const initialState: QueueState = {
  activeId: null,
  obstacle: null,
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

export const {sendingStarted, sendingEnded, connectionChanged} =
  queueSlice.actions;
