use super::email_codes::{CODE_LIFETIME, EmailCodePurpose};
use crate::accounts::enums::Locale;
use crate::infra::email_template::{EmailAction, EmailContent};

pub fn build_code_email(purpose: EmailCodePurpose, locale: Locale, code: String) -> EmailContent {
    let (subject, instruction) = match purpose {
        EmailCodePurpose::EmailVerification => locale.select_text(
            (
                "Verify your email",
                "Enter this code in Miftah to verify your email.",
            ),
            (
                "تأكيد بريدك الإلكتروني",
                "أدخل هذا الرمز في تطبيق مفتاح لتأكيد بريدك الإلكتروني.",
            ),
        ),
        EmailCodePurpose::PasswordReset => locale.select_text(
            (
                "Reset your password",
                "Enter this code in Miftah to choose a new password.",
            ),
            (
                "إعادة تعيين كلمة المرور",
                "أدخل هذا الرمز في تطبيق مفتاح لاختيار كلمة مرور جديدة.",
            ),
        ),
        EmailCodePurpose::ProviderSignIn => locale.select_text(
            (
                "Confirm your sign-in",
                "Enter this code in Miftah to sign in with Google or Apple.",
            ),
            (
                "تأكيد تسجيل الدخول",
                "أدخل هذا الرمز في تطبيق مفتاح لإكمال الدخول عبر Google أو Apple.",
            ),
        ),
        EmailCodePurpose::AccountDeletion => locale.select_text(
            (
                "Delete your account",
                "Enter this code on the deletion page to delete your Miftah account for good.",
            ),
            (
                "حذف حسابك",
                "أدخل هذا الرمز في صفحة الحذف لحذف حسابك في مفتاح نهائيًا.",
            ),
        ),
    };
    let minutes = CODE_LIFETIME.as_mins();
    EmailContent {
        locale,
        sender_name: locale.select_text("Miftah", "مفتاح").to_owned(),
        subject: subject.to_owned(),
        paragraphs: vec![instruction.to_owned()],
        action: EmailAction::Code(code),
        footnote: locale.select_text(
            format!("The code works once, for {minutes} minutes. Never share it. If you didn't ask for it, ignore this email."),
            format!("الرمز صالح لمرة واحدة خلال {minutes} دقيقة، فلا تشاركه مع أحد. إن لم تطلبه فتجاهل هذه الرسالة."),
        ),
    }
}
