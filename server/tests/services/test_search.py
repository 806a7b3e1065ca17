import pytest

from tests.factories import create_account
from walkdown.services.choices import search_accounts

pytestmark = pytest.mark.usefixtures("tenant")


@pytest.mark.parametrize(
    ("name", "search_text"),
    [
        pytest.param("Café Süd", "cafe sud", id="accents in the name"),
        pytest.param("Cafe Sud", "CAFÉ", id="accent in the search"),
        pytest.param("Cafe\u0301 Sud", "café sud", id="decomposed accent"),
        pytest.param("Łódź Depot", "lodz", id="letter with a stroke"),
        pytest.param("St Mary’s", "mary's", id="curly apostrophe"),
        pytest.param("厨房", "厨", id="script without accents"),
    ],
)
def test_search_ignores_accents(name, search_text):
    account = create_account(name)
    create_account("Gym")

    assert search_accounts(search_text, include_inactive=False) == [account]


def test_word_does_not_match_across_two_columns():
    create_account("Gym", "G1")

    assert search_accounts("gymg1", include_inactive=False) == []
