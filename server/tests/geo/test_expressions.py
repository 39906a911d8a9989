import pytest

from neighborly.geo.expressions import build_circle_filter, build_distance_km_expression
from neighborly.geo.points import Point, offset_point
from neighborly.posts.models import Post
from tests.factories.posts import PostFactory

CENTERS = [Point(32.077, 34.78), Point(-16.8, 179.999), Point(89.995, 0)]
TOLERANCE_KM = 1e-7


@pytest.mark.parametrize("center", CENTERS)
def test_circle_edge_is_accurate_to_a_tenth_of_a_millimeter(center):
    inner_point = offset_point(center, distance_km=1 - TOLERANCE_KM, bearing_degrees=60)
    outer_point = offset_point(center, distance_km=1 + TOLERANCE_KM, bearing_degrees=60)
    expected_post = PostFactory(point=inner_point)
    PostFactory(point=outer_point)

    assert list(Post.objects.filter(build_circle_filter(center, 1))) == [expected_post]


def test_distance_to_the_same_point_is_defined_when_its_cosine_rounds_above_one():
    point = Point(lat=32.012, lng=34.78)
    PostFactory(point=point)

    post = Post.objects.annotate(distance_km=build_distance_km_expression(point)).get()

    assert post.distance_km == 0
