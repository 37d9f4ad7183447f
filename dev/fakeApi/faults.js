// Express handlers for the fake API's `scriptRequests`.

import { sendError } from "./fakeRoutes";

export function replyWithError(status, code, details) {
  return (request, response) => sendError(response, status, code, details);
}

/** Answers as a captive portal or a proxy does. */
export function replyWithHtml(status) {
  return (request, response) => response.status(status).send("<html>Welcome</html>");
}

export function passRequest(request, response, next) {
  next();
}

/** Closes the connection before the request is handled. */
export function dropRequest(request) {
  request.socket.destroy();
}

/** Handles the request, and closes the connection instead of answering. */
export function dropResponse(request, response, next) {
  response.json = () => request.socket.destroy();
  next();
}

/** Closes the connection after the first part of the body has arrived. */
export function cutRequestBody(request) {
  request.once("data", () => request.socket.destroy());
}
