{% import "console/macros/ui.html" as ui %}

{% call ui.card("Get your site ready") %}
  <ol class="first-steps">
    {% for icon_name, label, text, endpoint in [
      ("business", "Add your accounts", "The buildings or clients that you inspect.", "console.setup.accounts.list_accounts"),
      ("document-text", "Build a template", "Write a checklist, or import yours.", "console.setup.templates.list_templates"),
      ("people", "Add your team", "They sign in to the app at " ~ request.host ~ ".", "console.setup.people.list_people"),
    ] %}
      <li>
        {{ ui.icon_tile(icon_name) }}
        <div class="grow">
          <a class="row-link" href="{{ url_for(endpoint) }}">{{ loop.index }}. {{ label }}</a>
          <p class="caption">{{ text }}</p>
        </div>
      </li>
    {% endfor %}
  </ol>
{% endcall %}
