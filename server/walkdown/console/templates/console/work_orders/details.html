{% import "console/macros/records.html" as records %}
{% import "console/macros/ui.html" as ui %}

<section class="card" aria-label="Details">
  <div class="row">{{ records.priority_tag(work_order.priority) }}{{ records.status_tag(work_order.status) }}</div>
  {% if work_order.description %}
    <p class="prose">{{ work_order.description }}</p>
  {% else %}
    <p class="muted">No description.</p>
  {% endif %}
  {% if is_closed %}
    {% call ui.banner("success", "Closed by " ~ work_order.completed_by.display_name ~ " · " ~ work_order.completed_at|date_time) %}
      <p class="prose resolution">{{ work_order.resolution }}</p>
    {% endcall %}
  {% endif %}
  <dl class="facts facts-ruled">
    <div>
      <dt>Account</dt>
      <dd>{{ work_order.account.name }}</dd>
      {% if work_order.account.address %}<dd class="caption">{{ work_order.account.address }}</dd>{% endif %}
    </div>
    <div><dt>Due date</dt><dd>{{ records.due_date(work_order, tenant.today) }}</dd></div>
    <div><dt>Assigned to</dt><dd>{{ records.assignee_name(work_order.assignee_resource, work_order.assignee_group) }}</dd></div>
    <div><dt>Created by</dt><dd>{{ work_order.created_by.display_name }}</dd></div>
    <div><dt>Created</dt><dd>{{ work_order.created_at|date_time }}</dd></div>
    {% if work_order.source_inspection %}
      <div>
        <dt>From inspection</dt>
        <dd><a class="text-link" href="{{ records.inspection_url(work_order.source_inspection_id) }}">{{ work_order.source_inspection.template.name }}</a></dd>
      </div>
    {% elif work_order.source_template %}
      <div>
        <dt>From inspection</dt>
        <dd>{{ work_order.source_template.name }}</dd>
        <dd class="caption">Not on the site yet</dd>
      </div>
    {% endif %}
  </dl>
</section>
