{% extends "setup/import_layout.html" %}
{% import "console/macros/ui.html" as ui %}
{% import "console/macros/forms.html" as forms %}
{% import "console/macros/lists.html" as lists %}
{% import "setup/macros.html" as setup %}
{% set step_number = 1 %}

{% block content %}
  <div class="columns import-file">
    {% call forms.form(multipart=True, class="card", attributes={"data-auto-submit": ""}) %}
      <div class="drop-zone">
        {{ ui.icon_tile("cloud-upload") }}
        <p class="strong when-idle">Drop a spreadsheet here, or <span class="drop-zone-link">choose a file</span></p>
        <p class="strong when-busy">Reading your file…</p>
        <p class="caption">CSV or XLSX, up to {{ max_megabytes }} MB and {{ kind.max_row_count|number }} rows</p>
        {{ form.file(
          accept=".csv,.tsv,.txt,.xlsx,.xlsm",
          aria_label=form.file.label.text,
          aria_invalid="true" if form.file.errors else False,
          aria_describedby="file-message" if form.file.errors else False,
        ) }}
      </div>
      {{ forms.messages(form.file) }}
    {% endcall %}
    {{ setup.notes_card("How it works", kind.notes) }}
  </div>
  {% call ui.card("Example", flush=True, action=ui.button("Download example", "ghost", "download", href=url_for(".download_example"), small=True)) %}
    {% call lists.table(kind.sample_rows[0], "Example") %}
      {% for cells in kind.sample_rows[1:] %}
        <tr>{% for cell in cells %}<td>{{ cell }}</td>{% endfor %}</tr>
      {% endfor %}
    {% endcall %}
  {% endcall %}
{% endblock %}
