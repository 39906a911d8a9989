from neighborly.accounts.models.block import Block
from neighborly.accounts.models.user import DeviceLanguage, Language, User
from neighborly.accounts.models.verification import PhoneVerification, VerificationCode

__all__ = ["Block", "DeviceLanguage", "Language", "PhoneVerification", "User", "VerificationCode"]
