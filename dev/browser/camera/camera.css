.camera,
.camera-preview {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.camera[data-torch='true'] .camera-preview {
  filter: brightness(1.25);
}

.camera-toolbar {
  position: absolute;
  top: 72px;
  left: 0;
  display: grid;
  width: 54px;
  overflow: hidden;
  border-radius: 0 10px 10px 0;

  button {
    min-height: 44px;
    padding: 0 4px;
    border: 0;
    background: #263238;
    color: #fff;
    font:
      11px/1.3 system-ui,
      sans-serif;
    cursor: pointer;
  }

  button:first-child {
    background: #ffca28;
    color: #263238;
    font-weight: 700;
  }
}
