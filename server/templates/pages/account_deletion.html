{% extends "pages/layout.html" %}
{% block title %}{{ locale.select_text("Delete your account", "حذف حسابك") }}{% endblock %}
{% block content %}
{% if let Step::Done = step %}
<h1>{{ locale.select_text("Your account is deleted", "تم حذف حسابك") }}</h1>
<p>{{ locale.select_text("You are signed out on every device.", "تم تسجيل خروجك من جميع الأجهزة.") }}</p>
{% else %}
<h1>{{ locale.select_text("Delete your account", "حذف حسابك") }}</h1>
<p>{{ locale.select_text("You can do this here, or under Profile in the Miftah app. It cannot be undone.", "يمكنك ذلك من هنا أو من الملف الشخصي في تطبيق مفتاح. لا يمكن التراجع عن الحذف.") }}</p>
<form method="post" action="?lang={{ locale.get_language_tag() }}">
  {% if let Step::Email = step %}
  <label>{{ locale.select_text("Your account's email", "البريد الإلكتروني لحسابك") }}
    <input name="email" type="email" dir="ltr" autocomplete="email" required value="{{ form.email }}">
  </label>
  {% else %}
  <p>{{ locale.select_text("If this email has an account, we sent it an 8-digit code:", "إن كان لهذا البريد حساب فقد أرسلنا إليه رمزًا من 8 أرقام:") }} <bdi>{{ form.email }}</bdi></p>
  <input name="email" type="hidden" value="{{ form.email }}">
  <label>{{ locale.select_text("Code", "الرمز") }}
    <input name="code" dir="ltr" inputmode="numeric" autocomplete="one-time-code" required value="{{ form.code.as_deref().unwrap_or_default() }}">
  </label>
  <label>
    <input name="close_workshops" type="checkbox" value="true"{% if form.close_workshops %} checked{% endif %}>
    {{ locale.select_text("Close any workshop that has no other owner, and remove its staff", "إغلاق أي ورشة ليس لها مالك غيري وإزالة موظفيها") }}
  </label>
  {% endif %}
  {% if let Some(message) = error_message %}<p role="alert">{{ message }}</p>{% endif %}
  {% if let Step::Email = step %}
  <button class="button">{{ locale.select_text("Send me a code", "أرسل لي رمزًا") }}</button>
  {% else %}
  <button class="button">{{ locale.select_text("Delete my account", "احذف حسابي") }}</button>
  <p><a href="?lang={{ locale.get_language_tag() }}">{{ locale.select_text("Ask for a new code", "طلب رمز جديد") }}</a></p>
  {% endif %}
</form>
{% endif %}
<section>
  <h2>{{ locale.select_text("What is deleted", "ما يُحذف") }}</h2>
  <p>{{ locale.select_text("Your account's name, email, password, Google and Apple sign-ins, and your access to every workshop.", "اسم حسابك وبريدك وكلمة المرور وتسجيل الدخول عبر Google وApple، ووصولك إلى جميع الورش.") }}</p>
</section>
<section>
  <h2>{{ locale.select_text("What is kept", "ما يبقى محفوظًا") }}</h2>
  <p>{{ locale.select_text("Each workshop keeps its own customer records, work orders, invoices and payroll, because tax law requires it (six years in Saudi Arabia).", "تحتفظ كل ورشة بسجلات عملائها وأوامر العمل والفواتير والرواتب لأن الأنظمة الضريبية تلزمها بذلك (ست سنوات في السعودية).") }}</p>
</section>
{% endblock %}
