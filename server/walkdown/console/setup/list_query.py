from flask import request

from walkdown.console.request_arguments import get_page_number, get_search_text
from walkdown.services.setup.lists import ListQuery

ACTIVE_BY_STATUS = {"active": True, "inactive": False}


def get_list_query() -> ListQuery:
    active = ACTIVE_BY_STATUS.get(request.args.get("status", ""))
    return ListQuery(get_search_text(), active, get_page_number())
