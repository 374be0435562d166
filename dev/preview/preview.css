@font-face {
  font-family: Inter-Regular;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-Medium;
  src: url('../../assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('../../assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: Ionicons;
  src: url('../../node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
#app {
  height: 100%;
  margin: 0;
}

#app {
  display: flex;
  overflow: hidden;
}

/* The rules below reproduce what a phone does by itself. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* The browser scrolls the rows, and leaves a swipe or a drag by the handle to the app's gestures. */
[data-testid='item-rows'] {
  touch-action: pan-y;
}

[data-testid='drag-handle'] {
  touch-action: none !important;
}

/* A covered screen keeps its layout. With rows of no height, its list would mount every row. */
#app [style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A hidden subtree has no focusable controls. */
[aria-hidden='true'] input[role='switch'] {
  display: none;
}

/* A switch has the shape of the iOS control. The library sets these properties inline. */
[role='switch'] div:has(> input) {
  width: 51px !important;
  height: 31px !important;
  > :first-child {
    height: 100%;
    border-radius: 16px !important;
  }
  > :nth-child(2) {
    width: 31px !important;
    height: 31px !important;
    background: #fff !important;
    scale: 0.87;
  }
  &:has(:checked) > :nth-child(2) {
    margin-inline-start: -31px !important;
  }
}

#panel {
  display: none;
}

/* A wide window frames the app as a phone, beside the panel. */
@media (min-width: 1100px) {
  html {
    display: grid;
    place-items: center;
    background: #e2e8f0;
  }

  /* The transform makes the body the containing block of fixed-position modals. */
  html body {
    width: 390px;
    height: min(844px, 100vh - 48px);
    border-radius: 32px;
    box-shadow: 0 0 0 10px #11151c;
    transform: translateX(-180px);
  }

  #app,
  [aria-modal] {
    border-radius: 32px;
    overflow: hidden;
  }

  #panel {
    display: block;
    position: absolute;
    inset: 0 auto 0 calc(100% + 48px);
    width: 320px;
    overflow-y: auto;
    color: #2d3748;
    font: 14px Inter-Regular;
  }

  #panel h2 {
    margin: 16px 0 6px;
    font: 12px Inter-SemiBold;
    text-transform: uppercase;
  }

  #panel button {
    margin: 0 6px 6px 0;
    padding: 7px 12px;
    border: 0;
    border-radius: 16px;
    background: #fff;
    color: inherit;
    font: inherit;
    cursor: pointer;
  }

  #panel button:active {
    opacity: 0.6;
  }
}
