{% extends "setup/layout.html" %}
{% import "console/macros/ui.html" as ui %}
{% import "console/macros/forms.html" as forms %}
{% import "setup/macros.html" as setup %}
{% set section = "templates" %}

{% block title %}Templates{% endblock %}
{% block subtitle %}The checklists that inspectors fill in{% endblock %}

{% block actions %}
  {{ ui.button("Import", "secondary", "cloud-upload", href=url_for("console.setup.template_import.choose_file")) }}
  {{ ui.button("New template", icon_name="add", href=url_for("console.setup.template_editor.edit_template")) }}
{% endblock %}

{% macro icon_post_button(action, icon_name, label) %}
  {% call forms.form(action, class="") %}{{ ui.icon_button(icon_name, label, type="submit") }}{% endcall %}
{% endmacro %}

{% macro status_button(template) %}
  {% set toggle_url = url_for(".change_status", template_id=template.id, active=not template.active) %}
  {% if template.active %}
    {% set dialog_id = "deactivate-" ~ template.id %}
    {{ ui.icon_button("pause-circle", "Deactivate " ~ template.name, attributes={"data-open-dialog": dialog_id}) }}
    {% call forms.confirm_dialog(dialog_id, "Deactivate " ~ template.name ~ "?", toggle_url, "Deactivate") %}
      Phones stop offering it, and its schedules stop. Inspections that are already started still upload.
      You can reactivate at any time.
    {% endcall %}
  {% else %}
    {{ icon_post_button(toggle_url, "play-circle", "Reactivate " ~ template.name) }}
  {% endif %}
{% endmacro %}

{% block content %}
  {% set empty_state %}
    {% call ui.empty_state("document-text", "No templates yet", "A template is the checklist for one kind of inspection. Build one here, or bring in the spreadsheet that you use today.") %}
      {{ ui.button("Build a template", "tonal", href=url_for("console.setup.template_editor.edit_template")) }}
    {% endcall %}
  {% endset %}
  {% call(row) setup.record_list(page, query, "Templates", ["Template", "Status", "Last change", ""], "Search templates", empty_state) %}
    {% set template = row.Template %}
    {% set name = row.name.strip() or "Untitled template" %}
    {{ setup.name_cell(
      setup.record_icon("document-text", template and template.active),
      name,
      url_for("console.setup.template_editor.edit_template", template_id=row.id),
      row.question_count|count_of("question") ~ (" · Version %d"|format(template.version) if template else ""),
    ) }}
    <td>
      <div class="row">
        {{ setup.status_tag(template.active) if template }}
        {{ ui.tag("Unpublished changes" if template else "Draft", "warning") if row.draft_updated_at }}
      </div>
    </td>
    <td class="text-cell">
      {% if row.draft_updated_at %}
        Edited {{ row.draft_updated_at|relative_time }}
        <span class="caption">{{ row.draft_updated_by_name }}</span>
      {% else %}
        Published {{ row.published_at|relative_time }}
      {% endif %}
    </td>
    <td class="actions">
      <div class="template-actions">
        {{ icon_post_button(url_for(".duplicate_template", template_id=row.id), "copy", "Duplicate " ~ name) }}
        {{ status_button(template) if template }}
      </div>
    </td>
  {% endcall %}
{% endblock %}
