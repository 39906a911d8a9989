"""Production settings. Start-up fails if a required environment variable is missing."""

from config.settings.api import *
from config.settings.application import *
from config.settings.gateways import *
from config.settings.logs import *
from config.settings.security import *
from config.settings.storage import *
from config.settings.tasks import *
