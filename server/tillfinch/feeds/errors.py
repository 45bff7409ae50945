class FeedError(Exception):
    """The feed as a whole cannot be used. The message names the cause and holds no URL."""

    def __init__(self, message: str, *, is_retryable: bool = False) -> None:
        super().__init__(message)
        self.is_retryable = is_retryable
