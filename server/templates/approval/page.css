@font-face { font-family: Document; src: url('/fonts/Document-Regular.woff2'); font-display: swap; }
@font-face { font-family: Document; src: url('/fonts/Document-SemiBold.woff2'); font-weight: 700; font-display: swap; }

:root {
  color-scheme: light dark;
  --brand: linear-gradient(135deg, #b3120b, #da1c12 70%, #e0301e);
  --header: var(--brand);
  --accent: #c8170e; --background: #f5f6f8; --surface: #fff; --border: #e4e7ec;
  --text: #101828; --secondary: #5b6474;
  --green: #067647; --green-tint: #e5f8ec; --amber: #b54708; --amber-tint: #fff4e0;
  --red: #b42318; --red-tint: #feeceb; --gray: #475467; --gray-tint: #f0f2f5;
  --margin: max(16px, 50% - 280px);
  scroll-padding-bottom: 12rem;
}
@media (prefers-color-scheme: dark) {
  :root {
    --header: linear-gradient(135deg, #6e0d08, #a5150d);
    --accent: #ff8a80; --background: #0e1116; --surface: #1a1f27; --border: #2b323d;
    --text: #f2f4f7; --secondary: #a3acba;
    --green: #75e0a7; --green-tint: #0d3323; --amber: #fec84b; --amber-tint: #3b2a0c;
    --red: #fda29b; --red-tint: #451a17; --gray: #c3cad5; --gray-tint: #2b323d;
  }
}

* { box-sizing: border-box; margin: 0; }
body { background: var(--background); color: var(--text); font: 0.9375rem/1.47 Document, system-ui, sans-serif; overflow-wrap: anywhere; }
body, form { display: flex; flex-direction: column; }
body { min-height: 100dvh; }
form, main, .grow { flex: 1; min-width: 0; }
button, input { font: inherit; color: inherit; }
a { color: inherit; text-decoration: none; }
a:active, button:active, label:active { opacity: 0.7; }
svg { fill: none; stroke: currentColor; stroke-width: 1.7; stroke-linecap: round; stroke-linejoin: round; }
h1 { font-size: 1.25rem; }
h2, h3, legend { font-size: inherit; font-weight: 700; }
p { color: var(--secondary); font-size: 0.8125rem; }
.row, h3, legend { display: flex; align-items: center; justify-content: space-between; gap: 8px; }

header { padding: 16px var(--margin) 18px; border-radius: 0 0 24px 24px; background: var(--header); color: #fff; }
header a { display: grid; place-items: center; min-width: 44px; height: 44px; padding: 0 12px; border-radius: 22px; background: #0003; font-weight: 700; }
main { display: flex; flex-direction: column; gap: 12px; padding: 16px var(--margin); }
section, fieldset { min-width: 0; padding: 14px; border: 1px solid var(--border); border-radius: 16px; background: var(--surface); }
legend { float: left; width: 100%; padding: 0; }
legend + * { clear: both; }
legend b, h3 b, .plate { flex: none; }
.plate { max-width: 45%; padding: 1px 8px; border: 1.5px solid #101828; border-radius: 7px; background: #fff; color: #101828; font-weight: 700; }

.finding, .photos, .choices { display: flex; gap: 8px; margin-top: 10px; }
.finding { align-items: baseline; }
.photos { overflow-x: auto; }
.photos img { display: block; width: 84px; height: 84px; border-radius: 12px; object-fit: cover; }
.chip { display: inline-block; flex: none; padding: 3px 10px; border-radius: 12px; font-size: 0.75rem; font-weight: 700; }
section > .chip { margin-top: 10px; }
.green { background: var(--green-tint); color: var(--green); }
.amber { background: var(--amber-tint); color: var(--amber); }
.red { background: var(--red-tint); color: var(--red); }
.gray { background: var(--gray-tint); color: var(--gray); }

.choices label { display: flex; flex: 1; align-items: center; justify-content: center; gap: 8px; min-height: 46px; border: 1px solid var(--border); border-radius: 14px; color: var(--secondary); font-weight: 700; cursor: pointer; }
.choices input { width: 18px; height: 18px; accent-color: currentColor; }
.choices label:has([value='approved']:checked) { border-color: currentColor; background: var(--green-tint); color: var(--green); }
.choices label:has([value='declined']:checked) { border-color: currentColor; background: var(--red-tint); color: var(--red); }
#signer-name { width: 100%; height: 52px; margin: 6px 0; padding: 0 14px; border: 1px solid var(--secondary); border-radius: 16px; background: none; font-size: 1rem; }
#signer-name[aria-invalid='true'] { border-color: var(--red); }
.error { color: var(--red); font-weight: 700; }

.link, .primary { display: grid; place-items: center; border: 0; font-weight: 700; cursor: pointer; }
.link { min-height: 44px; padding: 0 4px; background: none; color: var(--accent); }
.primary { min-height: 52px; padding: 0 24px; border-radius: 15px; background: var(--brand); color: #fff; }
[hidden] { display: none; }

footer { position: sticky; bottom: 0; padding: 10px var(--margin) max(12px, env(safe-area-inset-bottom)); border-top: 1px solid var(--border); background: var(--surface); }
footer .row { margin-top: 8px; }
dl { display: grid; grid-template-columns: 1fr auto; gap: 2px 12px; }
dt { color: var(--secondary); }
dd { text-align: end; }
[aria-busy] dd { opacity: 0; transition: opacity 0.2s 0.15s; }
.total { color: var(--text); font-size: 1.25rem; font-weight: 700; }
.amount { display: flex; gap: 6px; }
[dir='rtl'] .amount { flex-direction: row-reverse; }

.state { display: grid; justify-items: center; gap: 6px; padding: 28px 20px; text-align: center; }
.state svg { width: 68px; margin-bottom: 6px; padding: 16px; border-radius: 22px; }
.state h2 { font-size: 1.0625rem; }
.state p { font-size: inherit; }
.state .primary { margin-top: 12px; }
