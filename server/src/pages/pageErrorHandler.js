import { applyErrorStatus, handleError } from '../http/errorHandler.js';
import { LINK_REQUEST_PAGES } from './linkRequestPages.js';
import { RATE_LIMITED_PAGE, SERVER_ERROR_PAGE } from './messagePages.js';
import { isFormSubmission, sendPage } from './sendPage.js';

function buildErrorPage(apiError, { linkRequestPage, body }) {
  if (apiError.statusCode >= 500) return SERVER_ERROR_PAGE;
  if (apiError.code === 'rate_limited') return RATE_LIMITED_PAGE;

  const { form } = linkRequestPage;
  if (form && apiError.field === form.fieldName) {
    const error = 'Enter an e-mail address, like name@example.com.';
    return { ...linkRequestPage, form: { ...form, value: body[form.fieldName], error } };
  }
  return {
    ...linkRequestPage,
    title: 'This link no longer works',
    notice: 'It has expired or has already been used.',
  };
}

/**
 * Returns the error handler for a route that a browser reaches during the flow of a mail link with
 * `purpose`. A JSON request to the same route still gets a JSON error.
 */
export function createPageErrorHandler(purpose, { appLinkPrefix }) {
  const linkRequestPage = { ...LINK_REQUEST_PAGES[purpose], appUrl: appLinkPrefix };

  return (error, request, reply) => {
    const isApiRequest = request.method === 'POST' && !isFormSubmission(request);
    if (isApiRequest) return handleError(error, request, reply);
    const apiError = applyErrorStatus(error, reply);
    return sendPage(reply, buildErrorPage(apiError, { linkRequestPage, body: request.body }));
  };
}
