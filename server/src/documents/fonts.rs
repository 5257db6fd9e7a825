//! A subset of the app's typeface, as WOFF2.

use std::sync::LazyLock;

use base64::Engine;
use base64::prelude::BASE64_STANDARD;

pub const REGULAR_FONT: &[u8] = include_bytes!("../../assets/fonts/Document-Regular.woff2");
pub const SEMIBOLD_FONT: &[u8] = include_bytes!("../../assets/fonts/Document-SemiBold.woff2");

/// The `@font-face` rules of the family `Document`, with the fonts inline.
pub(super) static EMBEDDED_FONT_RULES: LazyLock<String> = LazyLock::new(|| {
    let build_rule = |(weight, font): (u16, &[u8])| {
        let data = BASE64_STANDARD.encode(font);
        format!(
            "@font-face {{ font-family: Document; font-weight: {weight}; \
             src: url(data:font/woff2;base64,{data}) format('woff2'); }}\n"
        )
    };
    [(400, REGULAR_FONT), (600, SEMIBOLD_FONT)]
        .map(build_rule)
        .concat()
});
