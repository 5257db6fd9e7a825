{% import "approval/parts.html" as parts -%}
<!doctype html>
<html lang="{{ locale.get_language_tag() }}" dir="{{ locale.get_text_direction() }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
  <meta name="robots" content="noindex">
  <meta name="theme-color" content="#B3120B">
  <title>{{ self.get_title() }}{% if let Some(name) = workshop_name %} · {{ name }}{% endif %}</title>
  <link rel="icon" href="data:,">
  <style>{{ STYLE|safe }}</style>
</head>
<body>
  <header>
    <div class="row">
      <div class="grow">
        <h1>{{ self.get_title() }}</h1>
        {% if let Some(name) = workshop_name %}<bdi>{{ name }}</bdi>{% endif %}
      </div>
      <a href="?lang={{ text.other_language_tag }}" lang="{{ text.other_language_tag }}">{{ text.other_language_name }}</a>
      {% if let Some(phone) = workshop_phone %}
      <a href="tel:{{ phone }}" aria-label="{{ text.call }}">
        <svg viewBox="0 0 24 24" width="20" height="20"><path d="M6 3h3l2 5-2.5 2a12 12 0 0 0 5.5 5.5l2-2.5 5 2v3a3 3 0 0 1-3 3A15 15 0 0 1 3 6a3 3 0 0 1 3-3z"/></svg>
      </a>
      {% endif %}
    </div>
  </header>

  {% match content %}
  {% when PageContent::Open(form, estimate) %}
  <form method="post" data-token="{{ estimate.token }}">
    {# The Enter key presses a form's first button, which must neither approve nor confirm. #}
    <button name="action" value="review" formnovalidate hidden></button>
    <main>
      {% call parts::vehicle(estimate) %}{% endcall %}
      <div class="row">
        <p class="grow">{{ text.valid_until }} {{ estimate.date }}</p>
        <button class="link" name="action" value="approve_all" formnovalidate>{{ text.approve_all }}</button>
      </div>
      {% if form.has_decision_error %}<p class="error" role="alert">{{ text.decision_error }}</p>{% endif %}
      {% for line in estimate.approval.lines -%}
      <fieldset>
        {%- call parts::line_details(estimate, line, "legend") %}{% endcall -%}
        <div class="choices"><label><input type="radio" name="line_{{ loop.index0 }}" value="declined"
          {%- if let LineDecision::Declined = form.decisions[loop.index0] %} checked{% endif %}>{{ text.decline }}</label>
          {#- -#}
          <label><input type="radio" name="line_{{ loop.index0 }}" value="approved"
          {%- if let LineDecision::Approved = form.decisions[loop.index0] %} checked{% endif %}>{{ text.approve }}</label></div></fieldset>
      {%- endfor %}
      <section>
        <label for="signer-name"><b>{{ text.signer_name }}</b></label>
        <input id="signer-name" name="signer_name" value="{{ form.signer_name }}" autocomplete="name" dir="auto"
          maxlength="120" required aria-describedby="signer-hint" aria-invalid="{{ form.has_name_error }}">
        {% if form.has_name_error %}<p class="error" role="alert">{{ text.name_error }}</p>{% endif %}
        <p id="signer-hint">{{ text.signer_hint }}</p>
      </section>
      <a class="link" href="miftah://approvals/{{ estimate.token }}">{{ text.open_app }}</a>
    </main>
    <footer>
      {% call parts::totals(estimate) %}{% endcall %}
      <div class="row">
        <button id="update-total" class="link" name="action" value="review" formnovalidate>{{ text.update_total }}</button>
        <button class="primary grow" name="action" value="confirm">{{ text.confirm }}</button>
      </div>
    </footer>
  </form>
  <script>{{ SCRIPT|safe }}</script>

  {% when PageContent::Answered(estimate) %}
  <main>
    <section class="state">
      <svg class="green" viewBox="0 0 24 24"><path d="m5 12.5 4.5 4.5L19 7.5"/></svg>
      <h2>{{ text.answered_title }}</h2>
      <p>{% if let Some(name) = estimate.approval.signer_name %}<bdi>{{ name }}</bdi> · {% endif %}{{ estimate.date }}</p>
      <p>{{ text.answered_message }}</p>
    </section>
    {% call parts::vehicle(estimate) %}{% endcall %}
    {% for line in estimate.approval.lines -%}
    <section>
      {%- call parts::line_details(estimate, line, "h3") %}{% endcall -%}
      {% if line.is_withdrawn -%}
      <span class="chip gray">{{ text.withdrawn }}</span>
      {%- else if line.decision == LineDecision::Approved -%}
      <span class="chip green">{{ text.approved }}</span>
      {%- else -%}
      <span class="chip gray">{{ text.declined }}</span>
      {%- endif -%}
    </section>
    {%- endfor %}
    <section>{% call parts::totals(estimate) %}{% endcall %}</section>
    <a class="link" href="miftah://approvals/{{ estimate.token }}">{{ text.open_app }}</a>
  </main>

  {% when PageContent::Unavailable { title, message, .. } %}
  <main>
    <section class="state">
      <svg class="amber" viewBox="0 0 24 24"><circle cx="12" cy="12" r="9"/><path d="M12 7v5l3.5 2"/></svg>
      <h2>{{ title }}</h2>
      <p>{{ message }}</p>
      {% if let Some(phone) = workshop_phone %}<a class="primary" href="tel:{{ phone }}">{{ text.call }}</a>{% endif %}
    </section>
  </main>
  {% endmatch %}
</body>
</html>
