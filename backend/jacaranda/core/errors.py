"""Domain errors. The app translates `code`; `detail` is for developers."""


class DomainError(Exception):
    status_code: int

    def __init__(self, code: str, detail: str, fields: dict[str, str] | None = None) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.fields = fields


class UnauthenticatedError(DomainError):
    status_code = 401


class ForbiddenError(DomainError):
    status_code = 403


class NotFoundError(DomainError):
    """The record is missing, or the caller may not see it."""

    status_code = 404

    def __init__(self, resource: str, record_id: object) -> None:
        super().__init__("not_found", f"{resource} with id={record_id} was not found")


class ConflictError(DomainError):
    """The record's state does not allow the operation."""

    status_code = 409


class TooLargeError(DomainError):
    status_code = 413


class InvalidInputError(DomainError):
    status_code = 422

    def __init__(self, code: str, detail: str, field: str | None = None) -> None:
        super().__init__(code, detail, {field: code} if field else None)


class RateLimitError(DomainError):
    status_code = 429


class UnavailableError(DomainError):
    status_code = 503
