from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from tests.factories import create_photo, list_records
from tests.payloads import build_jpeg, build_photo_form
from tests.sync_helpers import (
    download_cursor,
    download_items,
    get_error,
    get_invalid_fields,
    run_concurrently,
    upload_photo,
)
from walkdown.domain.limits import MAX_PHOTO_BYTES
from walkdown.models import Photo
from walkdown.services import photo_files

UNREADABLE_FILES = {
    "empty": b"",
    "truncated": build_jpeg(800, 600)[:4000],
    "not an image": b"<html></html>",
}


def round_trip_photo(client, content, query=""):
    remote_url = upload_photo(client, build_photo_form(uuid4(), content))["remoteUrl"]
    return client.get(remote_url + query).data


def get_image_size(content):
    return Image.open(BytesIO(content), formats=["JPEG"]).size


def build_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


def encode_image(image, format_name):
    buffer = BytesIO()
    image.save(buffer, format_name)
    return buffer.getvalue()


def get_first_pixel(content):
    return Image.open(BytesIO(content)).getpixel((0, 0))


def list_stored_paths(app):
    media_root = app.config["MEDIA_ROOT"]
    return sorted(str(path.relative_to(media_root)) for path in media_root.glob("*/*"))


def test_second_phone_downloads_an_attached_photo(api_client, second_api_client, work_order):
    cursor = download_cursor(second_api_client, "workorders")

    upload_photo(api_client, build_photo_form(work_order.id, build_jpeg(80, 60)))

    [photo] = download_items(second_api_client, "workorders", cursor)[0]["photos"]
    content = second_api_client.get(photo["remoteUrl"]).data
    assert get_image_size(content) == (photo["width"], photo["height"]) == (80, 60)


def test_orientation_is_applied(api_client):
    rotated_jpeg = build_jpeg(80, 60, exif=build_exif(ExifTags.Base.Orientation, 6))

    assert get_image_size(round_trip_photo(api_client, rotated_jpeg)) == (60, 80)


def test_photo_with_a_damaged_exif_tag_is_accepted(api_client):
    exif = build_exif(ExifTags.Base.Orientation, 6)
    exif[ExifTags.Base.Artist] = "text"
    # Changing the tag's number gives XResolution a value that is not a number.
    damaged_exif = exif.tobytes().replace(
        ExifTags.Base.Artist.to_bytes(2), ExifTags.Base.XResolution.to_bytes(2)
    )

    content = round_trip_photo(api_client, build_jpeg(80, 60, exif=damaged_exif))

    assert get_image_size(content) == (60, 80)


def test_metadata_is_removed(api_client):
    exif = build_exif(ExifTags.Base.Artist, "private")
    jpeg = build_jpeg(exif=exif, comment="private", xmp=b"private")

    assert b"private" not in round_trip_photo(api_client, jpeg)


def test_large_photo_is_scaled_to_a_long_edge_of_1600(api_client):
    assert get_image_size(round_trip_photo(api_client, build_jpeg(1500, 2000))) == (1200, 1600)


def test_thumbnail_has_a_long_edge_of_400(api_client):
    thumbnail = round_trip_photo(api_client, build_jpeg(1600, 1200), "?size=thumbnail")

    assert get_image_size(thumbnail) == (400, 300)


def test_thumbnail_of_a_very_narrow_image_is_not_empty(api_client):
    thumbnail = round_trip_photo(api_client, build_jpeg(5000, 1), "?size=thumbnail")

    assert get_image_size(thumbnail) == (400, 1)


@pytest.mark.parametrize(
    ("format_name", "mode"), [("PNG", "1"), ("PNG", "RGB"), ("WEBP", "RGB"), ("JPEG", "CMYK")]
)
def test_each_accepted_format_is_stored_as_jpeg(api_client, format_name, mode):
    content = encode_image(Image.new(mode, (30, 20)), format_name)

    assert get_image_size(round_trip_photo(api_client, content)) == (30, 20)


def test_transparent_pixels_become_white(api_client):
    content = encode_image(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG")

    assert get_first_pixel(round_trip_photo(api_client, content)) == (255, 255, 255)


def test_16_bit_image_keeps_its_brightness(api_client):
    content = encode_image(Image.new("I;16", (8, 8), 0x8000), "PNG")

    assert get_first_pixel(round_trip_photo(api_client, content)) == (128, 128, 128)


def test_files_are_named_by_tenant_and_photo_id(app, api_client, tenant):
    form = build_photo_form(uuid4(), file=(BytesIO(build_jpeg()), "../фото.jpg"))

    photo_id = upload_photo(api_client, form)["serverId"]

    assert list_stored_paths(app) == [
        f"{tenant.id}/{photo_id}.jpg",
        f"{tenant.id}/{photo_id}.thumbnail.jpg",
    ]


@pytest.mark.parametrize("content", UNREADABLE_FILES.values(), ids=UNREADABLE_FILES)
def test_unreadable_file_is_refused_and_nothing_is_stored(app, api_client, content):
    response = api_client.post("/photos", data=build_photo_form(uuid4(), content))

    assert get_error(response) == (422, "photo_unreadable")
    assert list_records(Photo) == list_stored_paths(app) == []


def test_missing_file_is_refused(api_client):
    response = api_client.post("/photos", data=build_photo_form(uuid4(), file="[object Object]"))

    assert get_invalid_fields(response) == ["file"]


@pytest.mark.parametrize("excess_byte_count", [1, 1_000_000])
def test_file_over_15_mb_is_refused(api_client, excess_byte_count):
    content = build_jpeg().ljust(MAX_PHOTO_BYTES + excess_byte_count, b"\0")

    response = api_client.post("/photos", data=build_photo_form(uuid4(), content))
    # The test client spools a large body to a temporary file.
    response.request.input_stream.close()

    assert get_error(response) == (413, "payload_too_large")


@pytest.mark.parametrize("height", [5001, 12_000, 25_000])
def test_image_over_40_megapixels_is_refused(api_client, height):
    content = encode_image(Image.new("1", (8000, height)), "PNG")

    response = api_client.post("/photos", data=build_photo_form(uuid4(), content))

    assert get_error(response) == (413, "payload_too_large")


def test_answer_takes_5_photos_when_8_arrive_concurrently(api_client):
    answer_id = uuid4()
    forms = [build_photo_form(answer_id, ownerType="answer") for _ in range(8)]

    responses = run_concurrently(lambda form: api_client.post("/photos", data=form), forms)

    assert sorted(response.status_code for response in responses) == [200] * 5 + [422] * 3


def test_work_order_takes_100_photos(api_client, work_order):
    for _ in range(100):
        create_photo(work_order.id)

    response = api_client.post("/photos", data=build_photo_form(work_order.id))

    assert get_error(response) == (422, "photo_limit_reached")


def test_failed_file_write_leaves_no_row(api_client, monkeypatch):
    def raise_disk_full(*args):
        raise OSError("No space left on device")

    monkeypatch.setattr(photo_files.os, "fsync", raise_disk_full)

    with pytest.raises(OSError, match="No space"):
        api_client.post("/photos", data=build_photo_form(uuid4()))

    assert list_records(Photo) == []


def test_photo_whose_file_is_missing_is_not_found(api_client):
    photo = create_photo(uuid4())
    photo_files.get_photo_path(photo).unlink()

    assert get_error(api_client.get(f"/photos/{photo.id}")) == (404, "not_found")
