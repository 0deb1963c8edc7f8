import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {signedOut} from './session';

interface BackupState {
  /** The limit that was met. Not stored, so that each launch tries again. */
  limit: 'records' | 'photos' | null;
  /** Why the last job of a backup or a restore failed. */
  obstacle: 'server' | 'storage' | null;
}

const initialState: BackupState = {limit: null, obstacle: null};

export const backupSlice = createSlice({
  name: 'backup',
  initialState,
  reducers: {
    limitChanged(state, {payload}: PayloadAction<BackupState['limit']>) {
      state.limit = payload;
    },
    backupJobEnded(state, {payload}: PayloadAction<BackupState['obstacle']>) {
      state.obstacle = payload;
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const {limitChanged, backupJobEnded} = backupSlice.actions;
