{% macro vehicle(estimate) %}
{% let vehicle = estimate.approval.vehicle.clone() %}
<section class="row">
  <div class="grow">
    <h2><bdi>{{ vehicle.make }} {{ vehicle.model }}{% if let Some(year) = vehicle.year %} {{ year }}{% endif %}</bdi></h2>
    <p>{{ text.order }} <bdi dir="ltr">#{{ estimate.approval.work_order_number }}</bdi></p>
  </div>
  {% if let Some(plate) = vehicle.plate %}<bdi class="plate">{{ plate }}</bdi>{% endif %}
</section>
{% endmacro %}

{# Repeated up to 200 times within the page's 100 kB, so it writes no whitespace between tags. #}
{% macro line_details(estimate, line, heading_tag) -%}
<{{ heading_tag }}><bdi>{{ self.get_description(line) }}</bdi><b>{{ line.line_total.format_grouped() }}</b></{{ heading_tag }}>
{#- -#}
<p class="row"><span>{{ self.get_kind_label(line) }} · <bdi>{{ line.qty }} × {{ line.unit_price.format_grouped() }}</bdi></span>
  {%- if let Some(amount) = line.line_total_with_tax -%}
  {{ text.with_tax }} {{ amount.format_grouped() }}
  {%- else if !line.taxable && !estimate.approval.tax_rate.to_decimal().is_zero() -%}
  {{ text.not_taxed }}
  {%- endif -%}
</p>
{%- if let Some(finding) = line.finding -%}
<div class="finding">
  {% match finding.rating %}
  {% when InspectionRating::Urgent %}<span class="chip red">{{ text.rating_urgent }}</span>
  {% when InspectionRating::Attention %}<span class="chip amber">{{ text.rating_attention }}</span>
  {% when InspectionRating::Ok %}<span class="chip green">{{ text.rating_ok }}</span>
  {% endmatch %}
  {% if let Some(note) = finding.note %}<bdi>{{ note }}</bdi>{% endif %}
</div>
{%- if !finding.photos.is_empty() -%}
<div class="photos">
  {%- for photo in finding.photos -%}
  <a href="{{ photo.url }}" target="_blank"><img src="{{ photo.thumbnail_url }}" alt="{{ text.photo }}" loading="lazy"></a>
  {%- endfor -%}
</div>
{%- endif -%}
{%- endif -%}
{%- endmacro %}

{% macro totals(estimate) %}
<dl aria-live="polite">
  <dt>{{ text.approved_items }} <bdi dir="ltr">({{ estimate.approved_count }}/{{ estimate.approval.lines.len() }})</bdi></dt>
  <dd>{{ estimate.subtotal.format_grouped() }}</dd>
  {% if !estimate.approval.tax_rate.to_decimal().is_zero() %}
  <dt><bdi>{{ self.get_tax_label(estimate.approval) }}</bdi> <bdi dir="ltr">{{ estimate.approval.tax_rate }}%</bdi></dt>
  <dd>{{ estimate.tax.format_grouped() }}</dd>
  {% endif %}
  <dt class="total">{{ text.total }}</dt>
  <dd class="total amount"><bdi>{{ self.get_currency_label(estimate.approval) }}</bdi> <span id="total">{{ estimate.total.format_grouped() }}</span></dd>
</dl>
{% endmacro %}
