import { ApiError, fieldRefusal } from '../http/errors';

// Only signing in answers 401: from any other route it would tell the app that its tokens are bad.

export function wrongCredentials(): ApiError {
  return new ApiError(401, { code: 'wrong_credentials', message: 'Wrong e-mail or password' });
}

export function wrongPassword(): ApiError {
  return fieldRefusal('wrong_password', 'password', 'Wrong password');
}

export function emailTaken(): ApiError {
  return fieldRefusal('email_taken', 'email', 'An account already uses this address');
}

export function wrongCode(): ApiError {
  return fieldRefusal('wrong_code', 'code', 'This code is wrong or has expired');
}

export function deadLink(): ApiError {
  return new ApiError(422, {
    code: 'dead_link',
    message: 'This link has been used or has expired',
  });
}

export function unconfirmedAccount(): ApiError {
  return new ApiError(422, {
    code: 'unconfirmed_account',
    message: "This address isn't confirmed yet. Give the account's password, or start fresh.",
  });
}

export function otherAccount(): ApiError {
  return new ApiError(422, {
    code: 'other_account',
    message: 'This mail is for another account. Sign out to use it.',
  });
}
