"""Errors that services raise. The API sends each as `{code, message, errors?}`."""

from typing import Any


class ServiceError(Exception):
    """`message` is for users. `errors` maps field names to lists of messages."""

    status_code = 400
    code = "bad_request"
    default_message = "The request could not be read."

    def __init__(self, message: str | None = None, errors: dict[str, Any] | None = None) -> None:
        self.message = message or self.default_message
        self.errors = errors or {}
        super().__init__(self.message)


class InvalidCredentialsError(ServiceError):
    status_code = 401
    code = "invalid_credentials"
    default_message = "The user name or password is incorrect."


class InvalidTokenError(ServiceError):
    status_code = 401
    code = "invalid_token"
    default_message = "Your session has ended. Sign in again."


class SubscriptionEndedError(ServiceError):
    status_code = 403
    code = "subscription_ended"
    default_message = "This site has no active subscription."


class NotFoundError(ServiceError):
    status_code = 404
    code = "not_found"
    default_message = "The record was not found."


class SiteNotFoundError(NotFoundError):
    code = "site_not_found"
    default_message = "Site not found."


class StaleWorkOrderError(ServiceError):
    status_code = 409
    code = "stale_work_order"
    default_message = "Someone changed this work order after you opened it."


class CursorExpiredError(ServiceError):
    status_code = 410
    code = "cursor_expired"
    default_message = "The site cannot continue from `since`. Download everything again."


class PayloadTooLargeError(ServiceError):
    status_code = 413
    code = "payload_too_large"
    default_message = "The upload is larger than the site accepts."


class ValidationFailedError(ServiceError):
    status_code = 422
    code = "validation_failed"
    default_message = "Some values are not valid."

    @classmethod
    def for_field(cls, field_name: str, message: str) -> "ValidationFailedError":
        return cls(message, {field_name: [message]})

    @classmethod
    def for_errors(cls, errors: dict[str, Any]) -> "ValidationFailedError":
        """Wrap marshmallow's nested `errors`. The message is the first one, with its path."""
        path = []
        messages: Any = errors
        while isinstance(messages, dict):
            key, messages = next(iter(messages.items()))
            path.append(str(key))
        return cls(f"{'.'.join(path)}: {messages[0]}", errors)


class PhotoUnreadableError(ValidationFailedError):
    code = "photo_unreadable"
    default_message = "The photo is empty, damaged or not a JPEG, PNG or WebP image."


class PhotoLimitReachedError(ValidationFailedError):
    code = "photo_limit_reached"


class WorkOrderNotFoundError(ValidationFailedError):
    code = "work_order_not_found"
    default_message = "The site does not have this work order."
