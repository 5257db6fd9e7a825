{% extends "documents/layout.html" %}
{% import "documents/macros.html" as parts %}

{% block style %}
.qr svg { display: block; width: 38mm; height: 38mm; }
.stamp { padding: 1mm 5mm; border: 0.6mm solid; border-radius: 2.5mm; font-size: 13pt; font-weight: 600; text-align: center; transform: rotate(-6deg); align-self: center; }
.stamp .label { align-items: center; }
.stamp .secondary { color: inherit; }
.stamp.paid { color: #067647; }
.stamp.void { color: #b42318; }
{% endblock %}

{% block title %}{{ self.build_title() }}{% endblock %}
{% block number %}{{ invoice.number }}{% endblock %}

{% block content %}
{% let amounts = snapshot.amounts %}
{% let has_tax_columns = snapshot.has_tax_row() %}
<dl class="facts">
  {{ parts::number_fact(layout.build_label("Issue date and time", "تاريخ ووقت الإصدار"), snapshot.local_issue_time.strftime("%Y-%m-%d %H:%M:%S")) }}
  {{ parts::number_fact(layout.build_label("Supply date", "تاريخ التوريد"), snapshot.supply_date) }}
  {% if invoice.kind == InvoiceKind::Final %}
  {{ parts::number_fact(layout.build_label("Due date", "تاريخ الاستحقاق"), invoice.due_date.to_jiff()) }}
  {% endif %}
  {{ parts::number_fact(layout.build_label("Work order", "أمر العمل"), "#{}"|format(snapshot.work_order_number)) }}
  {{ parts::number_fact(layout.build_label("Currency", "العملة"), snapshot.currency.code) }}
</dl>

<div class="cards">
  {{ parts::customer_card(snapshot.buyer) }}
  <section class="card">
    <h3>{{ layout.build_label("Vehicle", "السيارة") }}</h3>
    {{ parts::vehicle_details(snapshot.vehicle) }}
    <p class="identifier">{{ layout.build_label("Odometer", "العداد") }} <b class="number" dir="ltr">{{ snapshot.odometer_unit.format_reading(*snapshot.odometer) }}</b></p>
  </section>
</div>

{% if let Some(credited_invoice) = snapshot.credited_invoice %}
<section class="note">
  <p class="identifier">{{ layout.build_label("Cancels invoice", "يلغي الفاتورة رقم") }} <b class="number" dir="ltr">{{ credited_invoice.number }}</b></p>
  <p class="identifier">{{ layout.build_label("Reason", "السبب") }} <b><bdi>{{ credited_invoice.reason }}</bdi></b></p>
</section>
{% endif %}

<table class="lines">
  <thead>
    <tr>
      <th>#</th>
      <th class="description">{{ layout.build_label("Description", "البيان") }}</th>
      <th class="amount">{{ layout.build_label("Quantity", "الكمية") }}</th>
      <th class="amount">{{ layout.build_label("Unit price", "سعر الوحدة") }}</th>
      <th class="amount">{{ layout.build_label("Amount", "المبلغ") }}</th>
      {% if has_tax_columns %}
      <th class="amount">{{ self.build_tax_label("{} rate", "نسبة الضريبة") }}</th>
      <th class="amount">{{ self.build_tax_label("{}", "الضريبة") }}</th>
      <th class="amount">{{ self.build_tax_label("With {}", "شامل الضريبة") }}</th>
      {% endif %}
    </tr>
  </thead>
  <tbody>
    {% for line in snapshot.lines %}
    <tr>
      <td class="muted">{{ loop.index }}</td>
      <td class="description">
        <div class="stacked">{{ layout.build_name_label(line.description, line.description_ar) }}</div>
        {% if has_tax_columns && !line.taxable %}<small class="muted">{{ self.build_tax_label("Not subject to {}", "غير خاضع للضريبة") }}</small>{% endif %}
      </td>
      <td class="amount">{{ parts::number(line.qty) }}</td>
      <td class="amount">{{ parts::number(line.unit_price.format_grouped()) }}</td>
      <td class="amount">{{ parts::number(line.line_total.format_grouped()) }}</td>
      {% if has_tax_columns %}
      <td class="amount">{{ parts::number("{}%"|format(snapshot.get_applied_rate(*line.taxable))) }}</td>
      <td class="amount">{{ parts::number(line.tax.format_grouped()) }}</td>
      <td class="amount"><b>{{ parts::number(snapshot.get_line_total_with_tax(line).format_grouped()) }}</b></td>
      {% endif %}
    </tr>
    {% endfor %}
  </tbody>
</table>

<div class="summary">
  {% if let Some(qr_svg) = qr_svg %}<div class="qr">{{ qr_svg|safe }}</div>{% endif %}
  {% if invoice.status == InvoiceStatus::Void %}
  <p class="stamp stacked void">{{ layout.build_label("Void", "ملغاة") }}</p>
  {% else if invoice.status == InvoiceStatus::Paid && invoice.kind != InvoiceKind::CreditNote %}
  <p class="stamp stacked paid">{{ layout.build_label("Paid", "مدفوعة") }}</p>
  {% endif %}
  <table class="totals">
    {% if !amounts.discount.to_decimal().is_zero() %}
    {{ parts::total_row(layout.build_label("Subtotal", "المجموع"), amounts.subtotal.format_grouped()) }}
    {{ parts::total_row(layout.build_label("Discount", "الخصم"), "−{}"|format(amounts.discount.format_grouped())) }}
    {% endif %}
    {% if has_tax_columns %}
    {{ parts::total_row(self.build_tax_label("Total without {}", "الإجمالي غير شامل الضريبة"), snapshot.get_total_before_tax().format_grouped()) }}
    {% if amounts.taxable_amount != snapshot.get_total_before_tax() %}
    {{ parts::total_row(layout.build_label("Taxable amount", "المبلغ الخاضع للضريبة"), amounts.taxable_amount.format_grouped()) }}
    {% endif %}
    <tr>
      <th>{{ self.build_tax_name_label() }} {{ parts::number("({}%)"|format(amounts.tax_rate)) }}</th>
      <td>{{ parts::number(amounts.tax.format_grouped()) }}</td>
    </tr>
    {{ parts::total_row(self.build_tax_label("Total with {}", "الإجمالي شامل الضريبة"), amounts.total.format_grouped(), "strong") }}
    {% else %}
    {{ parts::total_row(layout.build_label("Total", "الإجمالي"), amounts.total.format_grouped(), "strong") }}
    {% endif %}
    {% for prepayment in snapshot.prepayments %}
    <tr>
      <th>{{ layout.build_label("Deposit", "عربون") }} {{ parts::number(prepayment.number) }}</th>
      <td>{{ parts::number("−{}"|format(prepayment.total.format_grouped())) }}</td>
    </tr>
    {% endfor %}
    {% if !invoice.paid.is_zero() %}
    {{ parts::total_row(layout.build_label("Paid", "المدفوع"), "−{}"|format(snapshot.currency.to_money(*invoice.paid).format_grouped())) }}
    {% endif %}
    {% if invoice.kind == InvoiceKind::CreditNote %}
    {{ parts::total_row(layout.build_label("Amount credited", "قيمة الإشعار"), snapshot.currency.format_amount(snapshot.get_payable_amount().to_decimal()), "grand") }}
    {% else %}
    {{ parts::total_row(layout.build_label("Amount due", "المبلغ المستحق"), snapshot.currency.format_amount(*invoice.balance), "grand") }}
    {% endif %}
  </table>
</div>
{% endblock %}
