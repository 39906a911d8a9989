"""The operators' admin site. Importing a module registers its model."""

from neighborly.moderation.admin import audit_log, localities, posts, ratings, reports, users

__all__ = ["audit_log", "localities", "posts", "ratings", "reports", "users"]
