.camera,
.camera-preview {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.camera {
  overflow: hidden;
  background: #2c2017;
}

/* The edges fade into the background wherever the photo does not fill the preview. */
.camera-sample {
  position: absolute;
  left: 50%;
  transform: translateX(-50%);
  mask:
    linear-gradient(to right, #0000, #000 18% 82%, #0000) intersect,
    linear-gradient(#0000, #000 18% 82%, #0000);
}

.camera[data-torch='true'] {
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
