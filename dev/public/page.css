/* A narrow window: the app fills it, and the panel opens from a handle in the app's margin. */
body {
  display: grid;
  grid-template: 'status' auto 'app' minmax(0, 1fr) / minmax(0, 1fr);
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: #000;
  color-scheme: dark;
}

#status {
  grid-area: status;
}

#app {
  grid-area: app;
  display: flex;
  /* Keeps absolute and fixed descendants, such as sheets and toasts, inside the frame. */
  contain: strict;
}

/* A phone's scroll indicators take no width. */
#app * {
  scrollbar-width: none;
}

#app:empty::before {
  content: attr(data-message);
  margin: auto;
  padding: 24px;
  color: #a5a5a5;
  font: 14px system-ui;
  text-align: center;
}

#panel .handle {
  position: fixed;
  top: calc(50% - 36px);
  right: 0;
  width: 10px;
  height: 72px;
  padding: 0;
  border: 0;
  border-radius: 8px 0 0 8px;
  background: #564a3f;
  cursor: pointer;
}

#panel .handle:hover {
  background: #fe954a;
}

#panel .drawer {
  position: fixed;
  inset: 0 0 0 auto;
  display: none;
  width: min(100%, 400px);
  background: #0c0b0b;
  box-shadow: 0 0 48px #000;
  scrollbar-color: #3a3a3a transparent;
}

#panel .drawer.open {
  display: flex;
}

/* A wide landscape window: a phone-sized frame beside the panel. */
@media (min-width: 900px) and (orientation: landscape) {
  body {
    grid-template:
      'status panel' auto
      'app panel' minmax(0, 844px) / 390px minmax(0, 760px);
    place-content: center;
    column-gap: 32px;
    box-sizing: border-box;
    padding: 20px 24px;
    background: #0c0b0b;
  }

  #status:not(:empty) {
    margin-bottom: 16px;
    border-radius: 12px;
    overflow: hidden;
  }

  #app {
    border-radius: 28px;
    background: #000;
    box-shadow:
      0 0 0 6px #1e1e1e,
      0 0 0 7px #3a3a3a;
  }

  #panel .handle,
  #panel .close {
    display: none;
  }

  #panel {
    grid-area: panel;
    position: relative;
  }

  #panel .drawer {
    position: absolute;
    display: flex;
    width: 100%;
    box-shadow: none;
  }
}

#panel .sections {
  columns: 320px;
  column-gap: 12px;
}

#panel .sections > * {
  margin-bottom: 12px;
  break-inside: avoid;
}
