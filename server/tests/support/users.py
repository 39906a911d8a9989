from neighborly.accounts.models import User


def update_user(user, **field_values):
    """Change the stored row only, as another request would."""
    User.objects.filter(id=user.id).update(**field_values)


def build_expected_public_user(user):
    """Return the PublicUser of a user who has the defaults of UserFactory."""
    return {
        "id": str(user.id),
        "displayName": user.display_name,
        "photoUrl": None,
        "ratingAverage": None,
        "ratingCount": 0,
        "isVerified": True,
        "isDeleted": False,
    }
