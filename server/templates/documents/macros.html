{#- One labelled value inside <dl class="facts">. `number` keeps its value left-to-right. -#}
{% macro fact(label, value) -%}
<div><dt>{{ label }}</dt><dd><bdi>{{ value }}</bdi></dd></div>
{%- endmacro %}

{% macro number(value) -%}
<bdi class="number" dir="ltr">{{ value }}</bdi>
{%- endmacro %}

{% macro number_fact(label, value) -%}
<div><dt>{{ label }}</dt><dd><bdi class="number" dir="ltr">{{ value }}</bdi></dd></div>
{%- endmacro %}

{#- One row of <table class="totals">. -#}
{% macro total_row(label, value, class = "") -%}
<tr class="{{ class }}"><th>{{ label }}</th><td><bdi class="number" dir="ltr">{{ value }}</bdi></td></tr>
{%- endmacro %}

{#- The address, phone and registration numbers of a workshop or customer. -#}
{% macro party_details(party) -%}
{% if let Some(address) = party.format_address() %}<p><bdi>{{ address }}</bdi></p>{% endif %}
{% if let Some(phone) = party.phone %}<p><bdi class="number" dir="ltr">{{ phone }}</bdi></p>{% endif %}
{% if let Some(tax_number) = party.tax_number -%}
<p class="identifier">{{ layout.build_tax_number_label() }} <b class="number" dir="ltr">{{ tax_number }}</b></p>
{%- endif %}
{% if let Some(registration) = party.commercial_registration -%}
<p class="identifier">{{ layout.build_label("Commercial registration", "السجل التجاري") }} <b class="number" dir="ltr">{{ registration }}</b></p>
{%- endif %}
{%- endmacro %}

{% macro customer_card(party) -%}
<section class="card">
  <h3>{{ layout.build_label("Customer", "العميل") }}</h3>
  <p class="name"><bdi>{{ party.name }}</bdi></p>
  {{ party_details(party) }}
</section>
{%- endmacro %}

{% macro vehicle_details(vehicle) -%}
<p class="name"><bdi>{{ vehicle.make }} {{ vehicle.model }}{% if let Some(year) = vehicle.year %} {{ year }}{% endif %}</bdi></p>
{% if let Some(plate) = vehicle.plate -%}
<p class="identifier">{{ layout.build_label("Plate", "اللوحة") }} <b><bdi>{{ plate }}</bdi></b></p>
{%- endif %}
{% if let Some(vin) = vehicle.vin -%}
<p class="identifier">{{ layout.build_label("VIN", "رقم الهيكل") }} <b class="number" dir="ltr">{{ vin }}</b></p>
{%- endif %}
{%- endmacro %}
