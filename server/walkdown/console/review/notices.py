"""The notice log."""

from uuid import UUID

from flask import Blueprint, flash, redirect, render_template, request
from flask.typing import ResponseReturnValue

from walkdown.console.request_arguments import build_list_url, get_page_number, get_search_text
from walkdown.domain.enums import NoticeStatus
from walkdown.models import CompletionNotice
from walkdown.services.notices import creation
from walkdown.services.records import get_record
from walkdown.services.review import notice_lists

blueprint = Blueprint("notices", __name__, url_prefix="/notices")


@blueprint.get("")
def list_notices() -> str:
    status = request.args.get("status", type=NoticeStatus)
    search_text = get_search_text()
    counts = notice_lists.count_notices_by_status(search_text)
    return render_template(
        "console/notices/list.html",
        page=notice_lists.list_notices(status, search_text, get_page_number()),
        counts={**counts, "all": sum(counts.values())},
        status=status,
        search_text=search_text,
    )


@blueprint.post("/<uuid:notice_id>/resend")
def resend_notice(notice_id: UUID) -> ResponseReturnValue:
    notice = get_record(CompletionNotice, notice_id)
    creation.resend_notice(notice)
    flash(f"The notice to {notice.interested_party.name} is being sent again.")
    return redirect(build_list_url(".list_notices", page=request.args.get("page")))
