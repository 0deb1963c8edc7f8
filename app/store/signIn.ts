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
import {openAccount} from './account';
import {finishDeletions, isBeingDeleted} from './deletion';
import type {Thunk} from './types';

const enter =
  (signIn: () => Promise<Session>): Thunk =>
  async dispatch => {
    // Otherwise the same address could reopen an account that is half deleted.
    await dispatch(finishDeletions());
    const session = await signIn();
    if (await isBeingDeleted(session.user.id)) {
      throw new ApiError('fault');
    }
    await claimShelf(session.user);
    await deviceStorage.session.write(session);
    await dispatch(openAccount(session));
  };

export const fetchSignInOptions =
  (): Thunk<SignInOptions> =>
  (_, __, {api}) =>
    api.signInOptions();

export const requestEmailLink =
  (email: string): Thunk<EmailLinkReply> =>
  async (dispatch, getState, {api}) => {
    await dispatch(finishDeletions());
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
