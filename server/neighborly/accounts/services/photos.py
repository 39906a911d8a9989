import secrets

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction

from neighborly.accounts.guards import lock_active_user
from neighborly.accounts.models import User

FILE_NAME_ENTROPY_BYTES = 16


@transaction.atomic
def replace_photo(*, user: User, jpeg_bytes: bytes) -> User:
    user = lock_active_user(user.id)
    delete_photo_file_on_commit(user)

    # Photos are served without authentication, so the file name must be unguessable.
    file_name = f"{secrets.token_hex(FILE_NAME_ENTROPY_BYTES)}.jpg"
    user.photo.save(file_name, ContentFile(jpeg_bytes), save=False)
    user.save(update_fields=["photo"])
    return user


@transaction.atomic
def remove_photo(*, user: User) -> User:
    user = lock_active_user(user.id)
    delete_photo_file_on_commit(user)

    user.photo = ""
    user.save(update_fields=["photo"])
    return user


def delete_photo_file_on_commit(user: User) -> None:
    """Delete the current file only after the commit, so that a rollback keeps the photo."""
    file_name = user.photo.name
    if file_name:
        transaction.on_commit(lambda: default_storage.delete(file_name), robust=True)
