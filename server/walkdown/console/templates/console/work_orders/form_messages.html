{% import "console/macros/records.html" as records %}
{% import "console/macros/ui.html" as ui %}

{% for message in form.form_errors %}
  {% call ui.banner("error") %}{{ message }}{% endcall %}
{% endfor %}
{% if concurrent_history is defined %}
  <div class="card" role="alert">
    {% call ui.banner("warning", "This work order changed while you had it open") %}
      {% if form.resolution and work_order.status == "completed" %}
        It is already closed, so your resolution is not saved. It is still below, to copy into a comment.
      {% else %}
        Your input is kept, but not saved yet. Check these changes, then save again.
      {% endif %}
    {% endcall %}
    {{ records.history(concurrent_history) }}
  </div>
{% endif %}
