"""Every route requires a session unless it is decorated with `allow_anonymous`."""

from collections.abc import Callable
from typing import Any, TypeVar

View = TypeVar("View", bound=Callable[..., Any])


def allow_anonymous(view: View) -> View:
    view.__dict__["allows_anonymous"] = True
    return view


def is_anonymous_allowed(view: Callable[..., Any]) -> bool:
    return hasattr(view, "allows_anonymous")
