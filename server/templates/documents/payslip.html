{% extends "documents/layout.html" %}
{% import "documents/macros.html" as parts %}

{% block style %}
.totals { width: 100%; }
.totals th, .totals td { padding-block: 2.5mm; }
{% endblock %}

{% block title %}{{ layout.build_label("Payslip", "قسيمة راتب") }}{% endblock %}
{% block number %}{{ entry.month }}{% endblock %}

{% block content %}
<dl class="facts">
  {{ parts::fact(layout.build_label("Employee", "الموظف"), entry.display_name) }}
  {{ parts::number_fact(layout.build_label("From", "من"), first_day) }}
  {{ parts::number_fact(layout.build_label("To", "إلى"), first_day.last_of_month()) }}
  {% if let Some(date) = paid_date %}
  {{ parts::number_fact(layout.build_label("Paid on", "تاريخ الصرف"), date) }}
  {% else %}
  <div><dt>{{ layout.build_label("Status", "الحالة") }}</dt><dd>{{ layout.build_label("Not paid yet", "لم يُصرف بعد") }}</dd></div>
  {% endif %}
</dl>

<div class="summary">
  <table class="totals">
    {{ parts::total_row(layout.build_label("Base pay", "الراتب الأساسي"), entry.base.format_grouped()) }}
    {{ parts::total_row(layout.build_label("Additions", "الإضافات"), entry.additions.format_grouped()) }}
    {{ parts::total_row(layout.build_label("Less deductions", "ناقص الخصومات"), entry.deductions.format_grouped()) }}
    {{ parts::total_row(layout.build_label("Net pay", "صافي الراتب"), currency.format_amount(entry.net.to_decimal()), "grand") }}
  </table>
</div>

{% if let Some(note) = entry.note %}
<h2>{{ layout.build_label("Note", "ملاحظة") }}</h2>
<section class="note"><p dir="auto">{{ note }}</p></section>
{% endif %}

<div class="signatures">
  <p>{{ layout.build_label("For the workshop", "عن الورشة") }}</p>
  <p>{{ layout.build_label("Employee", "الموظف") }}</p>
</div>
{% endblock %}
