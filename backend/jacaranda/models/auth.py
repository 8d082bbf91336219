from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from jacaranda.models.base import Base, Record


class AuthToken(Record):
    __tablename__ = "auth_tokens"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    token_hash: Mapped[bytes] = mapped_column(unique=True)
    last_used_at: Mapped[datetime] = mapped_column(index=True)


class CodePurpose(StrEnum):
    PASSWORD_RESET = "password_reset"
    EMAIL_CONFIRMATION = "email_confirmation"
    INVITATION = "invitation"


class VerificationCode(Record):
    __tablename__ = "verification_codes"
    __table_args__ = (UniqueConstraint("user_id", "purpose"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    purpose: Mapped[CodePurpose]
    # The address that receives the code.
    email: Mapped[str] = mapped_column(index=True)
    # Null until the outbox generates and sends the code.
    code_digest: Mapped[bytes | None]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class AuthAttemptCounter(Base):
    __tablename__ = "auth_attempt_counters"

    subject_digest: Mapped[bytes] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
