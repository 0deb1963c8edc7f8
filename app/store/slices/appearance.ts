import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {languageOf} from '../../../contract';
import {deviceLocales} from '../../services/device/locale';
import type {Appearance} from '../../services/storage/deviceStorage';

interface AppearanceState extends Appearance {
  /** False on the first run, until a language has been picked. */
  chosen: boolean;
}

export const appearanceSlice = createSlice({
  name: 'appearance',
  initialState: (): AppearanceState => ({
    languageCode: deviceLocales().map(languageOf).find(Boolean) ?? 'en',
    theme: 'system',
    chosen: false,
  }),
  reducers: {
    appearanceChanged(state, {payload}: PayloadAction<Appearance>) {
      state.languageCode = payload.languageCode;
      state.theme = payload.theme;
      state.chosen = true;
    },
  },
});

export const {appearanceChanged} = appearanceSlice.actions;
