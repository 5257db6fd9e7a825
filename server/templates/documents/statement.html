{% extends "documents/layout.html" %}
{% import "documents/macros.html" as parts %}

{% block title %}{{ layout.build_label("Statement of account", "كشف حساب") }}{% endblock %}

{% block content %}
<dl class="facts">
  {{ parts::number_fact(layout.build_label("From", "من"), statement.from.to_jiff()) }}
  {{ parts::number_fact(layout.build_label("To", "إلى"), statement.to.to_jiff()) }}
  {{ parts::number_fact(layout.build_label("Printed on", "تاريخ الطباعة"), scope.get_today().to_jiff()) }}
  {{ parts::number_fact(layout.build_label("Currency", "العملة"), scope.workshop.currency.code) }}
</dl>

<div class="cards">
  {{ parts::customer_card(customer) }}
</div>

<table class="lines">
  <thead>
    <tr>
      <th>{{ layout.build_label("Date", "التاريخ") }}</th>
      <th>{{ layout.build_label("Document", "المستند") }}</th>
      <th>{{ layout.build_label("Number", "الرقم") }}</th>
      <th>{{ layout.build_label("Plate", "اللوحة") }}</th>
      <th class="amount">{{ layout.build_label("Debit", "مدين") }}</th>
      <th class="amount">{{ layout.build_label("Credit", "دائن") }}</th>
      <th class="amount">{{ layout.build_label("Balance", "الرصيد") }}</th>
    </tr>
  </thead>
  <tbody>
    <tr>
      <td>{{ parts::number(statement.from.to_jiff()) }}</td>
      <td colspan="5">{{ layout.build_label("Opening balance", "الرصيد الافتتاحي") }}</td>
      <td class="amount"><b>{{ parts::number(statement.opening_balance.format_grouped()) }}</b></td>
    </tr>
    {% for entry in statement.entries %}
    {% let amount = scope.to_money(entry.amount.to_decimal().abs()).format_grouped() %}
    {% let is_credit = entry.amount.to_decimal().is_sign_negative() %}
    <tr>
      <td>{{ parts::number(scope.workshop.calendar.get_date(*entry.occurred_at).to_jiff()) }}</td>
      <td>{{ self.build_entry_label(entry) }}</td>
      <td>{{ parts::number(entry.number) }}</td>
      <td><bdi>{{ entry.plate.as_deref().unwrap_or_default() }}</bdi></td>
      <td class="amount">{% if !is_credit %}{{ parts::number(amount) }}{% endif %}</td>
      <td class="amount">{% if is_credit %}{{ parts::number(amount) }}{% endif %}</td>
      <td class="amount"><b>{{ parts::number(entry.balance.format_grouped()) }}</b></td>
    </tr>
    {% endfor %}
  </tbody>
</table>

<div class="summary">
  <table class="totals">
    {{ parts::total_row(layout.build_label("Opening balance", "الرصيد الافتتاحي"), statement.opening_balance.format_grouped()) }}
    {{ parts::total_row(layout.build_label("Invoiced, less credit notes", "الفواتير بعد الإشعارات الدائنة"), statement.billed_amount.format_grouped()) }}
    {{ parts::total_row(layout.build_label("Paid, less refunds", "المدفوعات بعد المسترد"), statement.paid_amount.format_grouped()) }}
    {{ parts::total_row(layout.build_label("Closing balance", "الرصيد الختامي"), scope.workshop.currency.format_amount(statement.closing_balance.to_decimal()), "grand") }}
  </table>
</div>
{% endblock %}
