{# Opened by formSubmission.js in place of a submit that would lose the form's input. #}
{% import "console/macros/ui.html" as ui %}
{% macro retry_dialog(id, title, text, sign_in_url=None) %}
  <dialog class="dialog" id="{{ id }}" aria-labelledby="{{ id }}-title">
    <div class="stack">
      <h2 id="{{ id }}-title">{{ title }}</h2>
      <p class="muted">Nothing is saved yet, and what you entered is still on this page. {{ text }}</p>
      <div class="form-footer">
        {{ ui.button("Cancel", "secondary", type="button", attributes={"data-close-dialog": ""}) }}
        {{ ui.button("Sign in", "tonal", "open", sign_in_url, attributes={"target": "_blank"}) if sign_in_url }}
        {{ ui.button("Try again", type="button", attributes={"data-retry": ""}) }}
      </div>
    </div>
  </dialog>
{% endmacro %}

{{ retry_dialog("signed-out-dialog", "Your session has ended", "Sign in again in a new tab, then come back here and try again.", url_for("console.auth.sign_in")) }}
{{ retry_dialog("no-connection-dialog", "No answer from the site", "Check your connection, then try again.") }}
