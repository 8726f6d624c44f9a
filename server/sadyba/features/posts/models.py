from datetime import datetime
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from sadyba.core.access import Role
from sadyba.core.db.database import Base, TownRecord
from sadyba.core.time.clock import get_now


class Post(TownRecord):
    __tablename__ = "posts"
    __table_args__ = (
        Index(None, "town_id", "created_at", "id"),
        Index(None, "town_id", "is_management", "created_at", "id"),
        Index("ix_posts_pinned", "town_id", postgresql_where=text("pinned")),
        Index(None, "document_id", postgresql_where=text("document_id IS NOT NULL")),
    )

    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    author_role: Mapped[Role]
    title: Mapped[str]
    body: Mapped[str]
    pinned: Mapped[bool] = mapped_column(default=False)
    hidden: Mapped[bool] = mapped_column(default=False)
    # Excludes hidden comments. Changes only under the post's row lock.
    comment_count: Mapped[int] = mapped_column(default=0)
    edited_at: Mapped[datetime | None]
    is_management: Mapped[bool] = mapped_column(Computed("author_role = 'manager'", persisted=True))
    document_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("town_documents.id", ondelete="SET NULL")
    )


class PostRead(Base):
    __tablename__ = "post_reads"

    post_id: Mapped[UUID] = mapped_column(
        ForeignKey("posts.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)


class Comment(TownRecord):
    __tablename__ = "comments"
    __table_args__ = (Index(None, "post_id", "created_at", "id"),)

    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    text: Mapped[str]
    hidden: Mapped[bool] = mapped_column(default=False)


class AuthorBlock(Base):
    """Removes the posts and comments of `author_id` from the lists of `user_id`."""

    __tablename__ = "author_blocks"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    created_at: Mapped[datetime] = mapped_column(default=get_now)
