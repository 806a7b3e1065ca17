from flask import render_template
from flask.typing import ResponseReturnValue
from flask_wtf import FlaskForm


class ConsoleForm(FlaskForm):  # type: ignore[misc]
    class Meta:
        # `authorize_request` has already checked the token, as it does for every POST.
        csrf = False


def render_form(template_name: str, form: ConsoleForm, **context: object) -> ResponseReturnValue:
    """Render a page that holds `form`, with status 422 if the form has errors."""
    return render_template(template_name, form=form, **context), 422 if form.errors else 200
