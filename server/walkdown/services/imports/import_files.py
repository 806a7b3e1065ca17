"""Keeps an uploaded file's sheets between the steps of an import."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete

from walkdown.extensions import db
from walkdown.models import ImportFile
from walkdown.models.base import get_current_time
from walkdown.services.imports.file_reader import read_sheets
from walkdown.services.imports.sheets import Sheet, normalize_cell
from walkdown.services.records import find_record

RETENTION_PERIOD = timedelta(days=1)


@dataclass(frozen=True)
class Upload:
    id: UUID
    file_name: str
    sheets: list[Sheet]


def store_upload(kind: str, file_name: str, content: bytes) -> UUID:
    """Read the file and store its sheets, or raise `UnreadableFileError`."""
    sheets = [
        {"name": sheet.name, "rows": list(sheet.rows.items()), "delimiter": sheet.delimiter}
        for sheet in read_sheets(file_name, content)
    ]
    expiry_time = get_current_time() - RETENTION_PERIOD
    db.session.execute(delete(ImportFile).where(ImportFile.created_at < expiry_time))
    import_file = ImportFile(kind=kind, file_name=normalize_cell(file_name), sheets=sheets)
    db.session.add(import_file)
    db.session.flush()
    upload_id = import_file.id
    db.session.commit()
    return upload_id


def find_upload(kind: str, upload_id: UUID) -> Upload | None:
    import_file = find_record(ImportFile, upload_id)
    if import_file is None or import_file.kind != kind:
        return None
    sheets = [
        Sheet(sheet["name"], dict(sheet["rows"]), sheet["delimiter"])
        for sheet in import_file.sheets
    ]
    return Upload(upload_id, import_file.file_name, sheets)


def delete_upload(upload: Upload) -> None:
    db.session.execute(delete(ImportFile).where(ImportFile.id == upload.id))
    db.session.commit()
