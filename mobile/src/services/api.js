import { create as createAxios } from "axios";

import { CodedError } from "../domain/errors";

const REQUEST_TIMEOUT_MS = 10_000;
const TRANSIENT_STATUSES = [408, 429];

/** A failed request. `status` is null unless our server answered with its error body. */
export class ApiError extends CodedError {
  constructor({ code, message, details }, status = null) {
    super(code, message, details ?? {});
    this.name = "ApiError";
    this.status = status;
  }

  /** Whether the same request may succeed later. */
  get isTransient() {
    return this.status === null || this.status >= 500 || TRANSIENT_STATUSES.includes(this.status);
  }
}

export function createInvalidResponseError(status) {
  const message = `Response with status ${status} is not from the API`;
  return new ApiError({ code: "invalid_response", message, details: { status } });
}

/** Builds the error for a failure status. Any body but ours is from a proxy or captive portal. */
export function createResponseError(status, body) {
  const isErrorBody = typeof body?.code === "string" && typeof body.message === "string";
  return isErrorBody ? new ApiError(body, status) : createInvalidResponseError(status);
}

export function createNetworkError({ message, code }) {
  const isTimeout = code === "ETIMEDOUT";
  return new ApiError({ code: "network_error", message, details: { is_timeout: isTimeout } });
}

function isUnexpectedText({ data, config }) {
  return typeof data === "string" && data.trim() !== "" && config.responseType !== "text";
}

/**
 * Creates the axios client. Every failure rejects with an ApiError.
 * `api.getAuthHeaders()` serves the file transfers, which do not go through axios.
 * @param {object} options
 * @param {string} options.apiUrl
 * @param {() => string | null} options.getToken
 * @param {(token: string) => void} [options.onTokenRenewed]
 * @param {() => void} [options.onTokenRefused]
 */
export function createApiClient({ apiUrl, getToken, onTokenRenewed, onTokenRefused }) {
  const api = createAxios({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true, forcedJSONParsing: true, silentJSONParsing: true },
  });

  api.getAuthHeaders = () => (getToken() ? { Authorization: `Bearer ${getToken()}` } : {});

  // A late response to an earlier session must not affect the current one.
  const usedCurrentToken = ({ config }) => config.headers.Authorization === `Bearer ${getToken()}`;

  function handleResponse(response) {
    if (isUnexpectedText(response)) {
      throw createInvalidResponseError(response.status);
    }
    const renewedToken = response.headers["x-session-token"];
    if (renewedToken && usedCurrentToken(response)) {
      onTokenRenewed?.(renewedToken);
    }
    return response;
  }

  function handleFailure(axiosError) {
    const { response } = axiosError;
    if (!response) {
      throw createNetworkError(axiosError);
    }
    const error = createResponseError(response.status, response.data);
    if (error.status === 401 && usedCurrentToken(response)) {
      onTokenRefused?.();
    }
    throw error;
  }

  api.interceptors.request.use((config) => {
    config.headers.set(api.getAuthHeaders(), false);
    return config;
  });
  api.interceptors.response.use(handleResponse, handleFailure);
  return api;
}
