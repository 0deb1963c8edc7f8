import {ApiError} from '../../services/api/ApiError';
import {describeSignInProblem} from '../signInProblem';

const lock = (retryAfterSeconds: number) =>
  new ApiError('busy', {status: 429, retryAfterSeconds});

test.each([
  ['code', lock(20), /for 1 minute\. The link in the mail still works/],
  ['code', lock(86_000), /for 24 hours\. The link/],
  ['mail', lock(850), /for 15 minutes\. Links already sent still work/],
  ['mail', new ApiError('refused', {code: 'undeliverable'}), /this address/],
  ['mail', new ApiError('fault', {code: 'mail_failed'}), /^The server can’t/],
  ['link', new ApiError('refused', {status: 401}), /That link has expired/],
] as const)('a failed %s: %j', (attempt, error, words) => {
  expect(describeSignInProblem(error, attempt)).toMatch(words);
});
