from enum import StrEnum


class FetchFailure(StrEnum):
    """The reason why a receipt is in the `fetchFailed` state."""

    NOT_CONFIGURED = "notConfigured"
    UNREACHABLE = "unreachable"
    NOT_READY = "notReady"
    RATE_LIMITED = "rateLimited"
    NO_DOCUMENT = "noDocument"
    MISMATCH = "mismatch"
    TIMEOUT = "timeout"


class ReceiptLookupError(Exception):
    """A lookup that gave no usable document. It carries nothing from the endpoint's response."""

    def __init__(self, failure: FetchFailure, retry_after_seconds: int = 0) -> None:
        super().__init__(f"receipt lookup failed: {failure}")
        self.failure = failure
        self.retry_after_seconds = retry_after_seconds

    @property
    def is_transient(self) -> bool:
        return self.failure in (FetchFailure.NOT_READY, FetchFailure.RATE_LIMITED)
