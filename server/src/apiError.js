const ERROR_DEFINITIONS = {
  invalid_request: [400, 'The request is malformed.'],
  invalid_credentials: [400, 'email and password do not match an account.'],
  invalid_token: [400, 'The token is unknown, expired or already used.'],
  invalid_receipt: [400, 'The store did not confirm receipt.'],
  tls_required: [400, 'The request must use HTTPS.'],
  unauthorized: [401, 'The bearer token is missing, unknown or expired.'],
  subscription_required: [403, 'The route requires a trial or a subscription.'],
  not_found: [404, 'No route matches the method and path.'],
  consent_pending: [409, 'The account is waiting for guardian consent.'],
  onboarding_required: [409, 'The account has not completed onboarding.'],
  email_taken: [409, 'email belongs to an existing account.'],
  recent_signin_required: [409, 'Changing email or password requires a recent sign-in.'],
  guardian_email_locked: [409, 'guardianEmail cannot change after consent has been granted.'],
  payload_too_large: [413, 'The request body exceeds the size limit.'],
  under_minimum_age: [422, 'birthYear gives an age below the minimum.'],
  guardian_email_required: [422, 'guardianEmail is required below the age of consent.'],
  guardian_email_matches_user: [422, 'guardianEmail and email reach the same mailbox.'],
  rate_limited: [429, 'The hourly limit for this request has been reached.'],
  daily_limit_reached: [429, 'The daily coach message limit has been reached.'],
  internal_error: [500, 'The server could not process the request.'],
  billing_unavailable: [503, 'Store billing is not connected.'],
  content_unavailable: [503, 'No content bundle has been published.'],
  database_unavailable: [503, 'The database did not answer.'],
};

/** An error that reaches the client as `{ error: { code, message, field } }`. */
export class ApiError extends Error {
  constructor(code, { message, field, retryAfterSeconds } = {}) {
    const [statusCode, defaultMessage] = ERROR_DEFINITIONS[code];
    super(message ?? defaultMessage);
    this.name = 'ApiError';
    this.code = code;
    this.statusCode = statusCode;
    this.field = field;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function createFieldError(field, reason) {
  return new ApiError('invalid_request', { field, message: `${field}: ${reason}` });
}
