{% import "console/macros/records.html" as records %}
{% import "console/macros/ui.html" as ui %}

<li class="answer" id="question-{{ item.number }}">
  <span class="answer-number caption">{{ item.number }}</span>
  <div class="answer-body">
    <div class="answer-line">
      <div class="grow">
        <p class="prose">{{ item.question.text }}</p>
        {% if item.allowed_range_text %}<p class="caption">Allowed: {{ item.allowed_range_text }}</p>{% endif %}
      </div>
      {% if item.answer.is_failed %}
        {{ ui.tag(item.answer_text ~ " · Failed", item.tone, "alert-circle") }}
      {% elif not item.has_free_text %}
        {{ ui.tag(item.answer_text, item.tone) }}
      {% endif %}
    </div>
    {% if item.has_free_text %}<p class="prose strong">{{ item.answer_text }}</p>{% endif %}
    {% if item.answer.note %}
      <p class="note">{{ ui.icon("chatbox-ellipses") }}<span class="visually-hidden">Note:</span><span class="prose">{{ item.answer.note }}</span></p>
    {% endif %}
    {% if item.photos %}<div class="photos">{{ records.photo_links(item.photos, item.question.text) }}</div>{% endif %}
    {% if item.missing_photo_count %}
      <p class="caption">{{ ui.icon("cloud-upload") }} Waiting for {{ item.missing_photo_count|count_of("photo") }} from the phone</p>
    {% endif %}
    {% for work_order in item.work_orders %}
      <p class="row">
        <a class="text-link" href="{{ records.work_order_url(work_order.id) }}">{{ ui.icon("build") }} {{ work_order.display_number }}</a>
        {{ records.status_tag(work_order.status) }}
      </p>
    {% endfor %}
    {% if item.answer.is_failed and not item.work_orders %}
      <p>{{ ui.button("Create work order", "tonal", "add", url_for("console.work_order_editing.create_work_order", answer=item.answer.id), small=True) }}</p>
    {% endif %}
  </div>
</li>
