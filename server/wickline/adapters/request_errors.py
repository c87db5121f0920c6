import httpx2


def describe_request_error(error: Exception) -> str:
    """Omit the exception's message: it holds the URL, which may contain credentials."""
    if isinstance(error, httpx2.HTTPStatusError):
        return f"HTTP {error.response.status_code}"
    return type(error).__name__
