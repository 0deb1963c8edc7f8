import type {
  EmailLinkReply,
  Session,
  SignInOptions,
  VerifyRequest,
} from '../../contract';
import {CLIENT} from '../config/settings';
import {ApiError} from '../services/api/ApiError';
import {openSignInPage} from '../services/device/links';
import {deviceStorage} from '../services/storage/deviceStorage';
import {claimShelf} from '../services/storage/shelves';
import {openAccount, signOut} from './account';
import {
  callOffDeletion,
  eraseDeletedShelves,
  finishDeletions,
  isBeingDeleted,
} from './deletion';
import {halfDeletedFound} from './slices/session';
import type {Thunk} from './types';

const open =
  (session: Session): Thunk =>
  async dispatch => {
    await claimShelf(session.user);
    await deviceStorage.lastDeleted.clear();
    await deviceStorage.session.write(session);
    await dispatch(openAccount(session));
  };

/** Whoever is signed in stays so unless the new sign-in succeeds. */
const enter =
  (signIn: () => Promise<Session>): Thunk =>
  async (dispatch, _, runtime) => {
    // Otherwise a new account could inherit a shelf that is due to be erased.
    await dispatch(eraseDeletedShelves());
    const session = await signIn();
    if (runtime.account) {
      await dispatch(signOut());
    }
    if (await isBeingDeleted(session.user.id)) {
      dispatch(halfDeletedFound(session));
    } else {
      await dispatch(open(session));
    }
  };

export const keepHalfDeleted =
  (session: Session): Thunk =>
  async dispatch => {
    await dispatch(callOffDeletion(session.user.id));
    await dispatch(open(session));
  };

export const fetchSignInOptions =
  (): Thunk<SignInOptions> =>
  (_, __, {api}) =>
    api.signInOptions();

export const requestEmailLink =
  (email: string): Thunk<EmailLinkReply> =>
  async (dispatch, getState, {api}) => {
    // Not awaited. It has until the code is typed to free the address.
    dispatch(finishDeletions()).catch(() => undefined);
    const language = getState().appearance.languageCode;
    return api.requestEmailLink({email, language});
  };

export const signInByEmail =
  (proof: VerifyRequest): Thunk =>
  (dispatch, _, {api}) =>
    dispatch(enter(() => api.verifyEmail(proof)));

export const startSocialSignIn =
  (provider: string): Thunk =>
  async (_, __, {api}) => {
    const started = await api.startSocial({provider, client: CLIENT});
    await deviceStorage.socialAttempt.write(started.attempt);
    await openSignInPage(started.authorizationUrl);
  };

export const finishSocialSignIn =
  (token: string): Thunk =>
  async (dispatch, _, {api}) => {
    const attempt = await deviceStorage.socialAttempt.read();
    if (!attempt) {
      throw new ApiError('refused');
    }
    await deviceStorage.socialAttempt.clear();
    await dispatch(enter(() => api.finishSocial({attempt, token})));
  };
