const TIMEOUT_MS = 15_000;

/** `code` is the server's error code, or `network`. */
class ApiError extends Error {
  constructor(code, detail = '') {
    super(`${code}: ${detail}`);
    this.code = code;
    this.detail = detail;
  }
}

async function requestJson(url, options) {
  let response;
  let body;
  try {
    response = await fetch(url, { ...options, signal: AbortSignal.timeout(TIMEOUT_MS) });
    body = await response.json();
  } catch (error) {
    throw new ApiError('network', error.message);
  }
  if (!response.ok) throw new ApiError(body.error, body.detail);
  return body;
}

export function getJson(url) {
  return requestJson(url, { cache: 'no-store' });
}

export function postJson(url, body) {
  const headers = { 'Content-Type': 'application/json' };
  return requestJson(url, { method: 'POST', headers, body: JSON.stringify(body) });
}
