{% extends "documents/layout.html" %}
{% import "documents/macros.html" as parts %}

{% block style %}
.typed-text { white-space: pre-line; }
.outlines { display: flex; flex-wrap: wrap; gap: 1mm 4mm; break-inside: avoid; }
.outlines > * { width: calc((100% - 8mm) / 3); }
.outlines figure > svg { display: block; height: 27mm; margin: 0 auto; }
.outlines figcaption { margin-top: -1mm; font-size: 8pt; text-align: center; color: #5b6474; }
.fuel { align-self: center; padding: 4mm; border-radius: 2.5mm; background: #f5f6f8; }
.fuel-bars { display: flex; gap: 1mm; margin-top: 2mm; }
.fuel-bars i { flex: 1; height: 5mm; border-radius: 1mm; background: #d0d5dd; }
.fuel-bars .filled { background: #101828; }
.marks { display: flex; flex-wrap: wrap; gap: 1mm 4mm; margin-top: 3mm; list-style: none; font-size: 8.5pt; }
.marks li { width: calc(50% - 2mm); break-inside: avoid; }
.mark-number { display: inline-block; min-width: 4.6mm; border-radius: 3mm; background: #c8170e; color: #fff; text-align: center; }
.checklist { width: 100%; border-collapse: collapse; }
.checklist tr { break-inside: avoid; }
.checklist td { padding: 1.5mm 2mm; border-bottom: 0.25mm solid #e4e7ec; }
.checklist td:first-child { width: 8mm; }
.checklist td:last-child { text-align: end; white-space: nowrap; }
.checkbox { display: block; width: 4mm; height: 4mm; border: 0.3mm solid #475467; border-radius: 1mm; }
.checkbox.checked { background: #475467; box-shadow: inset 0 0 0 0.6mm #fff; }
.urgent { color: #b42318; font-weight: 600; }
.sign-off { margin-top: 6mm; break-inside: avoid; }
.sign-off .signatures { margin-top: 14mm; }
{% endblock %}

{% block title %}{{ layout.build_label("Job card", "بطاقة عمل") }}{% endblock %}
{% block number %}#{{ order.number }}{% endblock %}

{% block content %}
<dl class="facts">
  {{ parts::number_fact(layout.build_label("Checked in", "وقت الاستلام"), self.format_time(order.created_at)) }}
  {% if let Some(promised_at) = order.promised_at %}
  {{ parts::number_fact(layout.build_label("Promised", "موعد التسليم"), self.format_time(promised_at)) }}
  {% endif %}
  {{ parts::number_fact(layout.build_label("Odometer", "العداد"), odometer) }}
  {% if let Some(technician_name) = order.technician_name %}
  {{ parts::fact(layout.build_label("Technician", "الفني"), technician_name) }}
  {% endif %}
</dl>

<div class="cards">
  <section class="card">
    <h3>{{ layout.build_label("Customer", "العميل") }}</h3>
    <p class="name"><bdi>{{ order.customer_name }}</bdi></p>
    {% if let Some(phone) = customer_phone %}<p>{{ parts::number(phone) }}</p>{% endif %}
  </section>
  <section class="card">
    <h3>{{ layout.build_label("Vehicle", "السيارة") }}</h3>
    {{ parts::vehicle_details(order.vehicle) }}
  </section>
</div>

{% if !order.complaint.is_empty() %}
<section class="note">
  <p class="identifier">{{ layout.build_label("Complaint", "شكوى العميل") }} <b class="typed-text"><bdi>{{ order.complaint }}</bdi></b></p>
</section>
{% endif %}

<h2>{{ layout.build_label("Condition at check-in", "حالة السيارة عند الاستلام") }}</h2>
<div class="outlines">
  {% for (view, outline) in OUTLINES %}
  <figure>
    <svg viewBox="0 0 400 220" direction="ltr">
      {{ outline|safe }}
      {% for (number, mark) in self.list_view_marks(&view) %}
      <g transform="translate({{ (mark.x * 400.0).round() }} {{ (mark.y * 220.0).round() }})">
        <circle r="16" fill="#c8170e" stroke="#fff" stroke-width="3"/>
        <text y="6.5" fill="#fff" font-size="19" font-weight="600" text-anchor="middle">{{ number }}</text>
      </g>
      {% endfor %}
    </svg>
    <figcaption>{{ self.build_view_label(&view) }}</figcaption>
  </figure>
  {% endfor %}
  <div class="fuel">
    <p class="identifier">{{ layout.build_label("Fuel", "الوقود") }} <b class="number" dir="ltr">{{ order.fuel_level }}/8</b></p>
    <p class="fuel-bars">{% for level in 0..8 %}<i{% if level < order.fuel_level %} class="filled"{% endif %}></i>{% endfor %}</p>
  </div>
</div>
<ol class="marks">
  {% for mark in order.damage_marks %}
  <li>
    <b class="mark-number">{{ loop.index }}</b> <b>{{ self.build_damage_label(mark) }}</b>
    {% if let Some(note) = mark.note %}· <bdi>{{ note }}</bdi>{% endif %}
  </li>
  {% else %}
  <li class="muted">{{ layout.build_label("No damage recorded", "لم تُسجَّل أضرار") }}</li>
  {% endfor %}
</ol>

{% if !order.inspection_items.is_empty() %}
<h2>{{ layout.build_label("Inspection findings", "ملاحظات الفحص") }}</h2>
<table class="checklist">
  {% for item in order.inspection_items %}
  <tr>
    <td class="muted">{{ loop.index }}</td>
    <td>{{ layout.build_name_label(item.name, item.name_ar) }}{% if let Some(note) = item.note %} · <bdi>{{ note }}</bdi>{% endif %}</td>
    {% if item.rating == InspectionRating::Urgent %}
    <td class="urgent">{{ layout.build_label("Urgent", "عاجل") }}</td>
    {% else %}
    <td>{{ layout.build_label("Attention", "للمتابعة") }}</td>
    {% endif %}
  </tr>
  {% endfor %}
</table>
{% endif %}

{% if !order.tasks.is_empty() || !order.part_requests.is_empty() %}
<h2>{{ layout.build_label("Work and parts", "الأعمال وقطع الغيار") }}</h2>
<table class="checklist">
  {% for task in order.tasks %}
  <tr>
    <td><i class="checkbox{% if task.status == TaskStatus::Done %} checked{% endif %}"></i></td>
    <td>{{ layout.build_name_label(task.description, task.description_ar) }}</td>
    <td class="muted">{% if let Some(name) = task.technician_name %}<bdi>{{ name }}</bdi>{% endif %}</td>
  </tr>
  {% endfor %}
  {% for request in order.part_requests %}
  <tr>
    <td><i class="checkbox{% if request.status == PartRequestStatus::Issued %} checked{% endif %}"></i></td>
    <td>{{ layout.build_name_label(request.part.name, request.part.name_ar) }}</td>
    <td class="muted">{{ parts::number("{} × {}"|format(request.qty, request.part.sku)) }}</td>
  </tr>
  {% endfor %}
</table>
{% endif %}

<section class="sign-off">
  <p class="muted stacked">{{ layout.build_label("The vehicle was received in the condition shown above.", "استُلمت السيارة بالحالة الموضحة أعلاه.") }}</p>
  <div class="signatures">
    <p>{{ layout.build_label("For the workshop", "عن الورشة") }}</p>
    <p>{{ layout.build_label("Customer", "العميل") }}</p>
  </div>
</section>
{% endblock %}
