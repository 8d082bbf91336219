from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from jacaranda.core.localization import Locale
from jacaranda.models.base import Record


class Role(StrEnum):
    OWNER = "owner"
    CREW = "crew"
    SUPPORT = "support"


class User(Record):
    __tablename__ = "users"

    role: Mapped[Role] = mapped_column(index=True)
    name: Mapped[str]
    # Stored in lower case.
    email: Mapped[str] = mapped_column(unique=True)
    email_confirmed_at: Mapped[datetime | None]
    # Replaces `email` once the user has confirmed it with a code.
    pending_email: Mapped[str | None]
    # Null until an invited user chooses a password.
    password_hash: Mapped[str | None]
    is_active: Mapped[bool] = mapped_column(default=True)
    locale: Mapped[Locale] = mapped_column(default=Locale.ENGLISH)
    push_enabled: Mapped[bool] = mapped_column(default=True)
    muted_topics: Mapped[list[str]] = mapped_column(default=list)
    phone: Mapped[str | None]
    billing_name: Mapped[str | None]
    billing_address: Mapped[str | None]
    tax_id: Mapped[str | None]
    created_at: Mapped[datetime]
