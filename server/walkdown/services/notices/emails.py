"""Completion notices as email, each with an HTML and a plain-text part."""

from collections.abc import Sequence

from flask import render_template
from sqlalchemy import select

from walkdown.domain import formatting
from walkdown.extensions import db
from walkdown.mail import SiteMessage
from walkdown.models import CompletionNotice, Inspection, InterestedParty, Photo, Tenant, WorkOrder
from walkdown.services.inspection_pdf import build_pdf_file_name, render_inspection_pdf
from walkdown.services.inspection_reports import load_inspection_report
from walkdown.services.photo_files import get_photo_path
from walkdown.services.site_urls import build_site_url

MAX_LISTED_FAILURES = 20
MAX_INLINE_PHOTOS = 12


def build_notice_email(tenant: Tenant, notice: CompletionNotice) -> SiteMessage:
    if notice.inspection is not None:
        return _build_inspection_email(tenant, notice, notice.inspection)
    if notice.work_order is not None:
        return _build_work_order_email(tenant, notice, notice.work_order)
    raise ValueError(f"Notice {notice.id} has neither inspection_id nor work_order_id")


def build_test_email(tenant: Tenant, party: InterestedParty) -> SiteMessage:
    subject = f"Test message from {tenant.name}"
    return _render_email("test_message", tenant, party.address, subject, party=party)


def _build_inspection_email(
    tenant: Tenant, notice: CompletionNotice, inspection: Inspection
) -> SiteMessage:
    report = load_inspection_report(tenant, inspection.id)
    failed_items = report.failed_items[:MAX_LISTED_FAILURES]
    score_text = formatting.format_score(inspection.score_percent)
    message = _render_email(
        "inspection_completed",
        tenant,
        notice.address,
        f"{inspection.version.name} completed at {inspection.account.name}: {score_text}",
        photos=[photo for item in failed_items for photo in item.photos],
        inspection=inspection,
        failed_items=failed_items,
        details=[
            ("Account", inspection.account.name),
            ("Inspected by", notice.completed_by_name),
            ("Completed", formatting.format_instant(notice.completed_at, tenant.zone_info)),
        ],
        record_url=f"{build_site_url(tenant)}/console/inspections/{inspection.id}",
    )
    message.attach(build_pdf_file_name(report), "application/pdf", render_inspection_pdf(report))
    return message


def _build_work_order_email(
    tenant: Tenant, notice: CompletionNotice, work_order: WorkOrder
) -> SiteMessage:
    # Newest first, because the last photos show the finished work.
    photos = db.session.scalars(
        select(Photo).where(Photo.id.in_(notice.photo_ids)).order_by(Photo.taken_at.desc())
    )
    return _render_email(
        "work_order_completed",
        tenant,
        notice.address,
        f"{work_order.display_number} closed at {work_order.account.name}: {work_order.title}",
        photos=photos.all(),
        work_order=work_order,
        notice=notice,
        details=[
            ("Work order", work_order.display_number),
            ("Account", work_order.account.name),
            ("Closed by", notice.completed_by_name),
            ("Closed", formatting.format_instant(notice.completed_at, tenant.zone_info)),
        ],
        record_url=f"{build_site_url(tenant)}/console/work-orders/{work_order.id}",
    )


def _render_email(
    template_name: str,
    tenant: Tenant,
    recipient: str,
    subject: str,
    photos: Sequence[Photo] = (),
    **context: object,
) -> SiteMessage:
    inline_photos = photos[:MAX_INLINE_PHOTOS]
    context.update(
        tenant=tenant,
        subject=subject,
        inline_photos=inline_photos,
        formatting=formatting,
        get_content_id=_get_content_id,
    )
    body = render_template(f"email/{template_name}.txt", **context)
    message = SiteMessage(sender_name=tenant.name, recipient=recipient, subject=subject, body=body)
    message.html = render_template(f"email/{template_name}.html", **context)
    message.reply_to = tenant.support_email
    message.jpegs_by_content_id = {
        _get_content_id(photo): get_photo_path(photo, is_thumbnail=True).read_bytes()
        for photo in inline_photos
    }
    return message


def _get_content_id(photo: Photo) -> str:
    return f"{photo.id}@walkdown"
