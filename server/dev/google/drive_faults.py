"""Drive's error responses, and the faults that tests queue for the next transfers."""

import socket
from collections import defaultdict
from typing import NoReturn

from flask import Response, abort, after_this_request, make_response, request

DROPPED_RESPONSE = "droppedResponse"
STATUSES_BY_REASON = {
    "badRequest": 400,
    "authError": 401,
    "storageQuotaExceeded": 403,
    "userRateLimitExceeded": 403,
    "notFound": 404,
    "fileIdInUse": 409,
    "rateLimitExceeded": 429,
    "backendError": 503,
}

# Each value is DROPPED_RESPONSE or a key of STATUSES_BY_REASON.
faults_by_account: defaultdict[str, list[str]] = defaultdict(list)


def abort_with_reason(reason: str) -> NoReturn:
    status = STATUSES_BY_REASON[reason]
    error = {"code": status, "message": reason, "errors": [{"reason": reason, "message": reason}]}
    abort(make_response({"error": error}, status))


def apply_next_fault(account: str) -> None:
    """Abort with the next queued error, or let the request proceed and drop its response."""
    if not faults_by_account[account]:
        return
    fault = faults_by_account[account].pop(0)
    if fault != DROPPED_RESPONSE:
        abort_with_reason(fault)

    @after_this_request
    def close_connection(response: Response) -> Response:
        request.environ["werkzeug.socket"].shutdown(socket.SHUT_RDWR)
        return response
