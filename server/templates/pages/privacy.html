{% extends "pages/layout.html" %}
{% block title %}{{ locale.select_text("Privacy policy", "سياسة الخصوصية") }}{% endblock %}
{% block content %}
<h1>{{ locale.select_text("Privacy policy", "سياسة الخصوصية") }}</h1>
<p>{{ locale.select_text("Miftah stores what a car workshop needs to do its work. It shows no ads, does not track you and does not sell data.", "يحفظ مفتاح ما تحتاجه ورشة السيارات لإنجاز عملها. لا يعرض إعلانات ولا يتتبعك ولا يبيع البيانات.") }}</p>
<section>
  <h2>{{ locale.select_text("What is stored", "البيانات المحفوظة") }}</h2>
  <ul>
    <li>{{ locale.select_text("Your account: name, email, language, a hash of your password, and your Google or Apple identifier if you use one.", "حسابك: الاسم والبريد الإلكتروني واللغة وكلمة المرور بصيغة لا يمكن استرجاعها، ومعرّفك لدى Google أو Apple إن استخدمته.") }}</li>
    <li>{{ locale.select_text("What a workshop records: customers' names, contact and tax details, vehicles, photos, estimates, signatures, invoices, payments and staff pay.", "ما تسجّله الورشة: أسماء العملاء وبيانات التواصل والبيانات الضريبية، والسيارات والصور وعروض الأسعار والتواقيع والفواتير والمدفوعات ورواتب الموظفين.") }}</li>
    <li>{{ locale.select_text("For security: the time of each sign-in and, for a few hours, the network address of registration, sign-in and code attempts.", "لأغراض الأمان: وقت كل تسجيل دخول، وعنوان الشبكة لمحاولات التسجيل والدخول والرموز لبضع ساعات.") }}</li>
  </ul>
</section>
<section>
  <h2>{{ locale.select_text("Who sees it", "من يطّلع عليها") }}</h2>
  <ul>
    <li>{{ locale.select_text("A workshop's staff see its records according to their roles. Other workshops see none of them.", "يطّلع موظفو الورشة على سجلاتها بحسب أدوارهم، ولا تطّلع عليها الورش الأخرى.") }}</li>
    <li>{{ locale.select_text("Customers see their own cars, orders and invoices. Anyone who has an estimate's link can open that estimate and its order.", "يطّلع العميل على سياراته وأوامره وفواتيره. ويمكن لمن لديه رابط عرض السعر أن يفتح ذلك العرض وأمر العمل الخاص به.") }}</li>
    <li>{{ locale.select_text("Hosting and email providers process data to run the service. Google or Apple learns of a sign-in only if you choose it.", "يعالج مزوّدو الاستضافة والبريد البيانات لتشغيل الخدمة. ولا تعلم Google أو Apple بتسجيل دخولك إلا إن اخترت الدخول عبرها.") }}</li>
  </ul>
</section>
<section>
  <h2>{{ locale.select_text("On your phone", "على جوالك") }}</h2>
  <p>{{ locale.select_text("The camera opens only when you add a photo, and location data is removed from photos. Recent lists stay on the phone for offline use until you sign out; work that waits to upload stays until it is sent.", "لا تُفتح الكاميرا إلا عند إضافة صورة، وتُزال بيانات الموقع من الصور. تبقى أحدث القوائم على الجوال للعمل دون اتصال حتى تسجّل الخروج، ويبقى ما ينتظر الرفع إلى أن يُرسل.") }}</p>
</section>
<section>
  <h2>{{ locale.select_text("How long it is kept", "مدة الاحتفاظ") }}</h2>
  <p>{{ locale.select_text("Your account is kept until you delete it. A workshop's records are kept after that, because tax law requires it (six years in Saudi Arabia).", "يبقى حسابك إلى أن تحذفه. وتبقى سجلات الورشة بعد ذلك لأن الأنظمة الضريبية تلزم بحفظها (ست سنوات في السعودية).") }}</p>
</section>
<section>
  <h2>{{ locale.select_text("Your choices", "خياراتك") }}</h2>
  <p>{{ locale.select_text("Change your name and password under Profile in the app. For a copy or a correction of what a workshop recorded about you, ask that workshop.", "غيّر اسمك وكلمة المرور من الملف الشخصي في التطبيق. ولطلب نسخة مما سجّلته الورشة عنك أو تصحيحه، تواصل مع الورشة نفسها.") }}</p>
  <p><a href="account-deletion?lang={{ locale.get_language_tag() }}">{{ locale.select_text("Delete your account", "حذف حسابك") }}</a></p>
  {% if let Some(email) = contact_email %}
  <p>{{ locale.select_text("Questions about privacy:", "للاستفسار عن الخصوصية:") }} <a href="mailto:{{ email }}" dir="ltr">{{ email }}</a></p>
  {% endif %}
</section>
{% endblock %}
