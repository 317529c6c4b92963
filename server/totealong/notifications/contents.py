"""The title, body and navigation target of each notification topic."""

from abc import ABC, abstractmethod
from dataclasses import dataclass
from typing import ClassVar
from uuid import UUID

from totealong.core.localization import MessageCatalog
from totealong.notifications.models import NotificationTopic

# Keeps a chat message of four-byte characters under the 4,096-byte push payload limit.
MAX_MESSAGE_PREVIEW_LENGTH = 200

catalog = MessageCatalog("notifications")


class NotificationContent(ABC):
    topic: ClassVar[NotificationTopic]

    @abstractmethod
    def render_title(self, language: str, actor_name: str) -> str: ...

    @abstractmethod
    def render_body(self, language: str) -> str: ...

    @abstractmethod
    def get_target(self) -> dict[str, str]: ...


@dataclass(frozen=True, kw_only=True)
class RunContent(NotificationContent):
    run_id: UUID
    chain_name: str

    def get_target(self) -> dict[str, str]:
        return {"runId": str(self.run_id)}


@dataclass(frozen=True, kw_only=True)
class RunLive(RunContent):
    topic = "runLive"

    eta_minutes: int
    tagged_entry_count: int

    def render_title(self, language: str, actor_name: str) -> str:
        return catalog.translate_text(
            language, "%(name)s is heading to %(store)s", name=actor_name, store=self.chain_name
        )

    def render_body(self, language: str) -> str:
        if self.tagged_entry_count == 0:
            return catalog.translate_text(
                language, "There in about %(eta)d min. Need anything?", eta=self.eta_minutes
            )
        return catalog.translate_plural(
            language,
            "There in about %(eta)d min. You have %(num)d item tagged for this store.",
            "There in about %(eta)d min. You have %(num)d items tagged for this store.",
            self.tagged_entry_count,
            eta=self.eta_minutes,
        )


class RunScheduled(RunContent):
    topic = "runScheduled"

    def render_title(self, language: str, actor_name: str) -> str:
        return catalog.translate_text(
            language, "%(name)s planned a run to %(store)s", name=actor_name, store=self.chain_name
        )

    def render_body(self, language: str) -> str:
        return catalog.translate_text(language, "You can add your list now.")


class ListReturned(RunContent):
    def render_body(self, language: str) -> str:
        return catalog.translate_text(language, "Your items are back on My List.")


class RunCancelled(ListReturned):
    topic = "runCancelled"

    def render_title(self, language: str, actor_name: str) -> str:
        return catalog.translate_text(
            language,
            "%(name)s cancelled the run to %(store)s",
            name=actor_name,
            store=self.chain_name,
        )


class ListDeclined(ListReturned):
    topic = "listDeclined"

    def render_title(self, language: str, actor_name: str) -> str:
        return catalog.translate_text(
            language,
            "%(name)s can't take your list to %(store)s",
            name=actor_name,
            store=self.chain_name,
        )


class NothingBought(ListReturned):
    topic = "nothingBought"

    def render_title(self, language: str, actor_name: str) -> str:
        return catalog.translate_text(
            language,
            "%(name)s couldn't get your things at %(store)s",
            name=actor_name,
            store=self.chain_name,
        )


@dataclass(frozen=True, kw_only=True)
class ListAdded(RunContent):
    topic = "listAdded"

    item_count: int

    def render_title(self, language: str, actor_name: str) -> str:
        return catalog.translate_text(language, "%(name)s sent you a list", name=actor_name)

    def render_body(self, language: str) -> str:
        return catalog.translate_plural(
            language,
            "%(num)d item from %(store)s",
            "%(num)d items from %(store)s",
            self.item_count,
            store=self.chain_name,
        )


@dataclass(frozen=True, kw_only=True)
class SoldOutQuestion(RunContent):
    topic = "soldOutQuestion"

    item_text: str
    proposal_text: str | None = None

    def render_title(self, language: str, actor_name: str) -> str:
        return catalog.translate_text(
            language, "%(name)s has a question at %(store)s", name=actor_name, store=self.chain_name
        )

    def render_body(self, language: str) -> str:
        if self.proposal_text is None:
            return catalog.translate_text(
                language, "Sold out: %(item)s. Would you like something else?", item=self.item_text
            )
        return catalog.translate_text(
            language,
            "Sold out: %(item)s. Would you like this instead: %(proposal)s?",
            item=self.item_text,
            proposal=self.proposal_text,
        )


@dataclass(frozen=True, kw_only=True)
class RequestContent(NotificationContent):
    request_id: UUID

    def get_target(self) -> dict[str, str]:
        return {"requestId": str(self.request_id)}


@dataclass(frozen=True, kw_only=True)
class Delivered(RequestContent):
    topic = "delivered"

    chain_name: str

    def render_title(self, language: str, actor_name: str) -> str:
        return catalog.translate_text(language, "%(name)s dropped off your things", name=actor_name)

    def render_body(self, language: str) -> str:
        return catalog.translate_text(
            language, "See your receipt from %(store)s.", store=self.chain_name
        )


class SurpriseDelivered(RequestContent):
    topic = "surpriseDelivered"

    def render_title(self, language: str, actor_name: str) -> str:
        return catalog.translate_text(language, "%(name)s brought you a surprise", name=actor_name)

    def render_body(self, language: str) -> str:
        return catalog.translate_text(language, "Tap to see what it is.")


@dataclass(frozen=True, kw_only=True)
class ChatMessage(NotificationContent):
    topic = "chatMessage"

    thread_type: str
    thread_id: UUID
    body: str

    def render_title(self, language: str, actor_name: str) -> str:
        return actor_name

    def render_body(self, language: str) -> str:
        if len(self.body) <= MAX_MESSAGE_PREVIEW_LENGTH:
            return self.body
        return f"{self.body[:MAX_MESSAGE_PREVIEW_LENGTH]}…"

    def get_target(self) -> dict[str, str]:
        return {"threadType": self.thread_type, "threadId": str(self.thread_id)}
