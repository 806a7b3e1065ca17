from datetime import UTC, datetime, timedelta

import pytest

from walkdown.domain.formatting import format_count, format_duration, format_time, get_score_tone


@pytest.mark.parametrize(
    ("score_percent", "expected_tone"),
    [(90, "success"), (89.9, "warning"), (70, "warning"), (69.9, "error"), (None, "neutral")],
)
def test_score_tone_changes_at_70_and_90(score_percent, expected_tone):
    assert get_score_tone(score_percent) == expected_tone


@pytest.mark.parametrize(
    ("minute_count", "expected_text"),
    [(0, "1 min"), (59, "59 min"), (90, "1.5 hours"), (36 * 60, "1.5 days")],
)
def test_duration_uses_the_largest_unit_that_fits(minute_count, expected_text):
    assert format_duration(timedelta(minutes=minute_count)) == expected_text


@pytest.mark.parametrize(("hour", "expected_text"), [(0, "12:05 AM"), (15, "3:05 PM")])
def test_time_uses_the_12_hour_clock(hour, expected_text):
    assert format_time(datetime(2027, 1, 9, hour, 5, tzinfo=UTC)) == expected_text


@pytest.mark.parametrize(("count", "expected_text"), [(1, "1 photo"), (6500, "6,500 photos")])
def test_noun_agrees_with_its_count(count, expected_text):
    assert format_count(count, "photo") == expected_text
