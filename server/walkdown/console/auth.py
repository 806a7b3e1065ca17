"""Sign-in, sign-out and a change of the user's own password."""

import re

from flask import Blueprint, flash, redirect, request, session, url_for
from flask.typing import ResponseReturnValue
from flask_login import current_user, login_user
from flask_wtf.csrf import generate_csrf
from werkzeug.exceptions import TooManyRequests
from wtforms import PasswordField
from wtforms.validators import EqualTo, InputRequired

from walkdown.console.access import CONSOLE_ROLES, ConsoleSession, get_tenant, get_user
from walkdown.console.fields import (
    PASSWORD_HINT,
    PASSWORD_VALIDATORS,
    ConsoleForm,
    TextField,
    render_form,
    require_value,
)
from walkdown.errors import InvalidCredentialsError
from walkdown.models import User
from walkdown.services import logins

CONSOLE_PATH_PATTERN = re.compile(r"/console/\S*")
RATE_LIMIT_MESSAGE = "Too many failed attempts. Wait 15 minutes, then try again."
NO_ACCESS_MESSAGE = "The console is for supervisors and admins. Use the Walkdown app instead."

blueprint = Blueprint("auth", __name__)


class SignInForm(ConsoleForm):
    username = TextField("User name", [require_value("Enter your user name.")])
    password = PasswordField("Password", [InputRequired("Enter your password.")])


class ChangePasswordForm(ConsoleForm):
    current_password = PasswordField(
        "Current password", [InputRequired("Enter your current password.")]
    )
    new_password = PasswordField("New password", PASSWORD_VALIDATORS, description=PASSWORD_HINT)
    repeated_password = PasswordField(
        "Repeat the new password", [EqualTo("new_password", "The two passwords are different.")]
    )


@blueprint.route("/sign-in", methods=["GET", "POST"])
def sign_in() -> ResponseReturnValue:
    if current_user.is_authenticated:
        return redirect(_get_next_url())
    form = SignInForm()
    if form.validate_on_submit():
        try:
            user = logins.authenticate_user(
                get_tenant(), form.data["username"], form.data["password"]
            )
        except InvalidCredentialsError as error:
            form.form_errors.append(error.message)
        except TooManyRequests:
            form.form_errors.append(RATE_LIMIT_MESSAGE)
        else:
            if user.role in CONSOLE_ROLES:
                session.clear()
                _start_session(user)
                return redirect(_get_next_url())
            form.form_errors.append(NO_ACCESS_MESSAGE)
    return render_form("console/auth/sign_in.html", form)


@blueprint.get("/session")
def get_session() -> ResponseReturnValue:
    """A page asks before each POST, because its session may have ended or been replaced."""
    return {"isSignedIn": current_user.is_authenticated, "csrfToken": generate_csrf()}


@blueprint.post("/sign-out")
def sign_out() -> ResponseReturnValue:
    logins.revoke_login(get_tenant().id, current_user.id)
    session.clear()
    return redirect(url_for(".sign_in"))


@blueprint.route("/password", methods=["GET", "POST"])
def change_password() -> ResponseReturnValue:
    form = ChangePasswordForm()
    user = get_user()
    if form.validate_on_submit():
        try:
            logins.authenticate_user(get_tenant(), user.username, form.data["current_password"])
        except InvalidCredentialsError:
            form.current_password.errors = ["That is not your current password."]
        except TooManyRequests:
            form.current_password.errors = [RATE_LIMIT_MESSAGE]
        else:
            logins.set_password(user, form.data["new_password"])
            _start_session(user)
            flash("Password changed.")
            return redirect(url_for("console.dashboard.show_dashboard"))
    return render_form("console/auth/change_password.html", form)


def _start_session(user: User) -> None:
    login_user(ConsoleSession(logins.create_login(user).id, user))


def _get_next_url() -> str:
    """Return the `next` argument if it is a console path, so that it cannot name another site."""
    next_url = request.args.get("next", "")
    if CONSOLE_PATH_PATTERN.fullmatch(next_url):
        return next_url
    return url_for("console.dashboard.show_dashboard")
