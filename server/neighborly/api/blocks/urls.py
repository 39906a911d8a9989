from django.urls import path

from neighborly.api.blocks.views import BlockListView, BlockView

urlpatterns = [
    path("me/blocks", BlockListView.as_view()),
    path("me/blocks/<uuid:user_id>", BlockView.as_view()),
]
