from django.contrib import admin

from neighborly.geo.forms import LocalityForm
from neighborly.geo.models import Locality
from neighborly.moderation.admin.site import operator_site


@admin.register(Locality, site=operator_site)
class LocalityAdmin(admin.ModelAdmin):
    form = LocalityForm
    list_display = ["name_en", "name_he", "locality_type", "town_en", "lat", "lng"]
    list_filter = ["locality_type"]
    search_fields = ["name_en", "name_he", "town_en", "town_he"]
    search_help_text = "Search by English or Hebrew name"
    ordering = ["town_en", "name_en"]
