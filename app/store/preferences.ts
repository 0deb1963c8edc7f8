import {
  type Appearance,
  deviceStorage,
} from '../services/storage/deviceStorage';
import {updateUser} from './ledgerAccess';
import {appearanceChanged} from './slices/appearance';
import type {Thunk} from './types';

/** Shows at once. The device keeps a copy, for Welcome. */
export const changeAppearance =
  (fields: Partial<Appearance>): Thunk =>
  async (dispatch, getState, {account}) => {
    const {languageCode, theme} = {...getState().appearance, ...fields};
    dispatch(appearanceChanged({languageCode, theme}));
    await deviceStorage.appearance.write({languageCode, theme});
    if (account) {
      await dispatch(updateUser({languageCode, theme}));
    }
  };
