from uuid import uuid4

from tests.factories import create_photo


def test_download_is_not_cached(api_client):
    assert api_client.get("/sync/workorders").cache_control.no_store


def test_photo_is_not_cached(api_client):
    photo = create_photo(uuid4())

    response = api_client.get(f"/photos/{photo.id}", buffered=True)

    assert (response.status_code, response.cache_control.no_store) == (200, True)
