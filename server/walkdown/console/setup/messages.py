from flask import flash


def flash_status_change(record_name: str, active: bool) -> None:
    flash(f"{'Reactivated' if active else 'Deactivated'} {record_name}.")
