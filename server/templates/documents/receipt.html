{% extends "documents/layout.html" %}
{% import "documents/macros.html" as parts %}

{% block style %}
.receipt-amount { margin-top: 5mm; padding: 7mm; border-radius: 2.5mm; background: #fff1f0; text-align: center; }
.receipt-amount .number { font-size: 26pt; font-weight: 600; line-height: 1.4; color: #c8170e; }
{% endblock %}

{% block title %}{{ self.build_title() }}{% endblock %}
{% block number %}{{ payment.receipt_no }}{% endblock %}

{% block content %}
{% let snapshot = invoice.snapshot %}
<section class="receipt-amount">
  <p>{{ self.build_amount_label() }}</p>
  <p>{{ parts::number(snapshot.currency.format_amount(payment.amount.to_decimal().abs())) }}</p>
</section>

<dl class="facts">
  {{ parts::number_fact(layout.build_label("Date and time", "التاريخ والوقت"), local_time.strftime("%Y-%m-%d %H:%M")) }}
  <div><dt>{{ layout.build_label("Payment method", "طريقة الدفع") }}</dt><dd>{{ self.build_method_label() }}</dd></div>
  {{ parts::number_fact(layout.build_label("Invoice", "الفاتورة"), invoice.number) }}
  {{ parts::number_fact(layout.build_label("Work order", "أمر العمل"), "#{}"|format(snapshot.work_order_number)) }}
</dl>

<div class="cards">
  {{ parts::customer_card(snapshot.buyer) }}
  <section class="card">
    <h3>{{ layout.build_label("Vehicle", "السيارة") }}</h3>
    {{ parts::vehicle_details(snapshot.vehicle) }}
  </section>
</div>

{% if let Some(offset) = offset %}
<section class="note">
  {% if payment.kind == PaymentKind::Payment %}
  <p class="identifier">{{ layout.build_label("This receipt was cancelled by", "أُلغي هذا السند بموجب") }} <b class="number" dir="ltr">{{ offset.related_receipt_no }}</b></p>
  {% else %}
  <p class="identifier">{{ layout.build_label("Cancels receipt", "يلغي السند رقم") }} <b class="number" dir="ltr">{{ offset.related_receipt_no }}</b></p>
  {% endif %}
  <p class="identifier">{{ layout.build_label("Reason", "السبب") }} <b><bdi>{{ offset.reason }}</bdi></b></p>
</section>
{% else %}
<div class="summary">
  <table class="totals">
    {{ parts::total_row(layout.build_label("Invoice total", "إجمالي الفاتورة"), snapshot.amounts.total.format_grouped()) }}
    {% if !snapshot.prepayments.is_empty() %}
    {{ parts::total_row(layout.build_label("Deposits", "العربون"), "−{}"|format(snapshot.amounts.prepaid.format_grouped())) }}
    {% endif %}
    {{ parts::total_row(layout.build_label("Paid, with this receipt", "المدفوع مع هذا السند"), "−{}"|format(paid_to_date.format_grouped())) }}
    {{ parts::total_row(layout.build_label("Remaining balance", "المتبقي"), self.format_remaining_balance(), "strong") }}
  </table>
</div>
{% endif %}

<div class="signatures">
  <p>{{ layout.build_label("For the workshop", "عن الورشة") }}</p>
  <p>{{ layout.build_label("Customer", "العميل") }}</p>
</div>
{% endblock %}
