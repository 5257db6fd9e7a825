@page {
  size: A4;
  margin: 10mm 10mm 13mm;
  @bottom-center {
    content: counter(page) ' / ' counter(pages);
    direction: ltr;
    font: 8pt Document, sans-serif;
    color: #5b6474;
  }
}
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
body { font: 9.5pt/1.5 Document, sans-serif; color: #101828; background: #fff; overflow-wrap: break-word; }
/* Keeps a border at the edge of the page area from being clipped. */
body { padding-inline: 0.3mm; }
@media screen { body { max-width: 210mm; margin: 0 auto; padding: 10mm; } }
b, h1, h2, th, dd, .name { font-weight: 600; }
.number { white-space: nowrap; font-variant-numeric: tabular-nums; unicode-bidi: isolate; }
.secondary { font-size: 0.86em; font-weight: 400; color: #5b6474; }
.muted { color: #5b6474; }
h1 .label, thead .label, .stacked .label { display: inline-flex; flex-direction: column; align-items: flex-start; vertical-align: top; }
h1 .label { align-items: flex-end; }

header { display: flex; align-items: flex-start; gap: 5mm; padding-bottom: 5mm; border-bottom: 0.8mm solid #c8170e; }
.logo { max-width: 32mm; max-height: 24mm; border-radius: 2mm; }
.seller { flex: 1; min-width: 0; font-size: 8.5pt; color: #5b6474; }
.seller-name { font-size: 15pt; font-weight: 600; line-height: 1.35; color: #101828; }
.identifier { color: #5b6474; }
.identifier .label { margin-inline-end: 1.5mm; }
.identifier b { color: #101828; }
.heading { text-align: end; }
h1 { font-size: 17pt; line-height: 1.35; color: #c8170e; }
h1 .secondary { font-size: 10pt; }
.document-number { margin-top: 1.5mm; font-size: 12pt; font-weight: 600; }
h2 { margin: 6mm 0 2mm; padding-inline-start: 2.5mm; border-inline-start: 1mm solid #c8170e; font-size: 10.5pt; line-height: 1.3; break-after: avoid; }

.facts { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 2mm 6mm; margin-top: 5mm; padding: 3mm 4mm; border-radius: 2.5mm; background: #f5f6f8; }
dt { font-size: 8pt; color: #5b6474; }
.cards { display: flex; gap: 4mm; margin-top: 4mm; break-inside: avoid; }
.card { flex: 1; min-width: 0; padding: 3mm 4mm; border: 0.25mm solid #e4e7ec; border-radius: 2.5mm; font-size: 8.5pt; }
.card h3 { font-size: 8pt; font-weight: 600; color: #c8170e; }
.card .name { font-size: 11pt; }
.note { margin-top: 4mm; padding: 3mm 4mm; border-radius: 2.5mm; background: #fff1f0; break-inside: avoid; }
.note p { white-space: pre-line; }

table { width: 100%; border-collapse: collapse; }
tr { break-inside: avoid; }
th, td { text-align: start; }
.lines { margin-top: 5mm; }
h2 + .lines { margin-top: 0; }
.lines thead th { padding: 2mm; border-bottom: 0.4mm solid #101828; font-size: 8pt; line-height: 1.35; vertical-align: bottom; }
.lines td { padding: 1.8mm 2mm; border-bottom: 0.25mm solid #e4e7ec; vertical-align: top; line-height: 1.4; }
/* Right in both directions, which lines up the decimal points. */
.lines .amount { text-align: right; }
.lines .description { width: 38%; overflow-wrap: anywhere; }

.summary { display: flex; align-items: flex-start; justify-content: space-between; gap: 8mm; margin-top: 5mm; break-inside: avoid; }
.totals { width: 105mm; margin-inline-start: auto; }
.totals th { font-weight: 400; }
.totals th, .totals td { padding: 1.2mm 2mm; }
.totals td { width: 1%; text-align: right; }
.totals .strong th, .totals .strong td { border-top: 0.25mm dashed #98a2b3; font-weight: 600; }
.totals .grand th, .totals .grand td { padding-block: 2.5mm; background: #fff1f0; font-size: 11pt; font-weight: 600; }
.totals .grand th { border-start-start-radius: 2.5mm; border-end-start-radius: 2.5mm; }
.totals .grand td { border-start-end-radius: 2.5mm; border-end-end-radius: 2.5mm; color: #c8170e; }
.signatures { display: flex; gap: 20mm; margin-top: 22mm; break-inside: avoid; }
.signatures p { flex: 1; padding-top: 1.5mm; border-top: 0.25mm solid #98a2b3; color: #5b6474; }
