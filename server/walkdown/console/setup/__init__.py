"""The console's set-up pages, which only admins may open."""

from flask import Blueprint

from walkdown.console.access import require_admin
from walkdown.console.setup import (
    account_import,
    accounts,
    groups,
    parties,
    people,
    schedules,
    settings,
    template_editor,
    template_import,
    template_list,
)
from walkdown.console.setup.record_form import lock_submitted_record

setup_blueprint = Blueprint("setup", __name__, template_folder="templates")
setup_blueprint.before_request(require_admin)
setup_blueprint.before_request(lock_submitted_record)

for module in (
    account_import,
    accounts,
    groups,
    parties,
    people,
    schedules,
    settings,
    template_editor,
    template_import,
    template_list,
):
    setup_blueprint.register_blueprint(module.blueprint)
