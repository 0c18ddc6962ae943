@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html {
  height: 100%;
  color-scheme: light dark;
}

body,
#app {
  display: flex;
  flex-direction: column;
  height: 100%;
  margin: 0;
  overflow: hidden;
}

/* On a desktop the body is the phone. The transform keeps fixed-position modals inside it. */
@media (min-width: 760px) {
  html {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 32px;
    overflow: hidden;
    background: light-dark(#dfe3e8, #000);
  }

  body {
    width: 390px;
    height: min(844px, 100vh - 24px);
    border-radius: 28px;
    box-shadow: 0 8px 40px #0004;
    transform: translateZ(0);
  }
}

.system-notice {
  position: fixed;
  z-index: 10000;
  inset: 8px 8px auto;
  padding: 14px 16px;
  border: 0;
  border-radius: 16px;
  background: #263238;
  color: #fff;
  font:
    14px/1.4 system-ui,
    sans-serif;
  text-align: left;
  white-space: pre-line;
}

/* react-native-web ignores `thumbColor` while a Switch is on, and draws a teal thumb. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}
