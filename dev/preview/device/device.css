#device-output {
  position: fixed;
  z-index: 10000;
  top: 8px;
  left: 50%;
  transform: translateX(-50%);
  box-sizing: border-box;
  width: min(280px, 100vw - 128px);
  max-height: 160px;
  padding: 10px 14px;
  overflow: hidden;
  border-radius: 12px;
  background: #101828f2;
  color: #fff;
  font:
    12px/17px system-ui,
    sans-serif;
  pointer-events: none;
}
#device-output::before {
  content: attr(data-action);
  font-weight: 700;
}
#device-output::after {
  content: attr(data-text);
  display: block;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
  unicode-bidi: plaintext;
}
#device-output a {
  margin-left: 12px;
  color: #ff8a80;
  pointer-events: auto;
}
#device-output a::before {
  content: 'Open';
}

.date-dialog {
  color-scheme: light dark;
  box-sizing: border-box;
  width: min(342px, 100vw - 32px);
  padding: 24px 16px 16px;
  border: 0;
  border-radius: 24px;
  background: light-dark(#fff, #1a1f27);
  color: light-dark(#101828, #f2f4f7);
}
.date-dialog::backdrop {
  background: #10182880;
}
.date-dialog form {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 16px 8px;
}
.date-dialog h2 {
  grid-column: span 2;
  margin: 0;
  font:
    20px/28px IBMPlexSansArabic-Bold,
    sans-serif;
}
.date-dialog input,
.date-dialog button {
  box-sizing: border-box;
  height: 52px;
  padding: 0 16px;
  border: 1px solid light-dark(#e4e7ec, #2b323d);
  border-radius: 15px;
  background: none;
  color: inherit;
  font:
    15px IBMPlexSansArabic-SemiBold,
    sans-serif;
}
.date-dialog input {
  grid-column: span 2;
  width: 100%;
}
.date-dialog button[type='submit'] {
  border: 0;
  background: linear-gradient(135deg, #b3120b, #da1c12 70%, #e0301e);
  color: #fff;
}
