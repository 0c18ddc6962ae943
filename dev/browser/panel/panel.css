.dev-panel {
  max-width: 280px;
  padding: 4px 14px;
  border-radius: 12px;
  background: #263238;
  color: #fff;
  font:
    13px/1.4 system-ui,
    sans-serif;

  summary {
    cursor: pointer;
  }

  h2 {
    margin: 10px 0 6px;
    font-size: 12px;
    color: #b0bec5;
    text-transform: uppercase;
  }

  p {
    margin: 0 0 10px;
    overflow-wrap: anywhere;
  }

  button {
    margin: 0 6px 6px 0;
    padding: 10px 12px;
    border: 0;
    border-radius: 8px;
    background: #90caf9;
    color: #06264a;
    font: inherit;
    font-weight: 700;
    cursor: pointer;
  }
}

/* At phone width the panel takes its own row above the app, so that it covers no control. */
@media (max-width: 759px) {
  html:has(.dev-panel) {
    display: flex;
    flex-direction: column-reverse;

    body {
      min-height: 0;
    }
  }

  .dev-panel {
    max-width: none;
    max-height: 30vh;
    overflow-y: auto;
    border-radius: 0;
  }
}
