@font-face {
  font-family: 'IBMPlexSansArabic-Regular';
  src: url('../../assets/fonts/IBMPlexSansArabic-Regular.ttf');
}

@font-face {
  font-family: 'IBMPlexSansArabic-Medium';
  src: url('../../assets/fonts/IBMPlexSansArabic-Medium.ttf');
}

@font-face {
  font-family: 'IBMPlexSansArabic-SemiBold';
  src: url('../../assets/fonts/IBMPlexSansArabic-SemiBold.ttf');
}

@font-face {
  font-family: 'IBMPlexSansArabic-Bold';
  src: url('../../assets/fonts/IBMPlexSansArabic-Bold.ttf');
}

@font-face {
  font-family: 'Ionicons';
  src: url('../../node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
  flex-direction: column;
}
* {
  scrollbar-width: none;
}

/* It has a height only where the browser reports a safe area, as it does for screenshots. */
.status-bar {
  position: absolute;
  inset: 0 0 auto;
  z-index: 1;
  display: flex;
  align-items: center;
  height: env(safe-area-inset-top, 0);
  padding-inline: 32px;
  overflow: hidden;
  color: #fff;
  font: 15px 'IBMPlexSansArabic-SemiBold';
  pointer-events: none;
}
.status-bar::before {
  content: '14:00';
}

.desktop {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: #e9ebef;
}
.phone {
  width: 390px;
  height: min(844px, 100vh - 56px);
  overflow: hidden;
  border: 10px solid #101828;
  border-radius: 36px;
  background: #101828;
  box-shadow: 0 24px 48px rgb(16 24 40 / 25%);
}
.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

.dev-panel {
  display: flex;
  flex-direction: column;
  gap: 8px;
  width: 260px;
  max-height: 100vh;
  overflow-y: auto;
  color: #101828;
  font: 14px/20px 'IBMPlexSansArabic-Regular';
}
.dev-panel h1,
.dev-panel h2,
.dev-panel strong {
  margin: 0;
  font-family: 'IBMPlexSansArabic-Bold';
  font-weight: normal;
}
.dev-panel h2 {
  margin-top: 12px;
  color: #5b6474;
  font-size: 13px;
}
.dev-panel p {
  margin: 0;
  color: #5b6474;
  font-size: 12px;
}
.dev-panel strong {
  text-transform: capitalize;
}
.dev-panel button {
  display: flex;
  justify-content: space-between;
  padding: 10px 14px;
  border: 1px solid #d5d9e0;
  border-radius: 12px;
  background: #fff;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.dev-panel button:hover {
  border-color: #c8170e;
}
.dev-panel a {
  color: #c8170e;
}

/* A phone ellipsizes a placeholder that does not fit. */
input {
  text-overflow: ellipsis;
}
