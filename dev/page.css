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
  background: #000;
}
.starting {
  margin: auto;
  padding: 16px;
  color: #ababab;
  font: 16px system-ui;
}

/* Unhinted text, as phones draw it. */
body,
button,
input,
select,
textarea {
  text-rendering: geometricPrecision;
  -webkit-font-smoothing: antialiased;
}

/* react-native-web's class for `flex: 0`, which on a phone keeps its own size. */
.r-flex-1d9yedq,
.r-1d9yedq {
  flex: 0 0 auto !important;
}

/* Inside the control, where no neighbour or scrolling edge covers it. */
:focus-visible {
  outline-offset: -4px;
}

/* The app's frame */

.app {
  position: relative;
  flex: 1;
  overflow: clip;
  container-type: size;
}
.screen,
.layer,
.scrim,
.sheet,
.menu,
.surface {
  position: absolute;
  inset: 0;
}
.screen {
  display: flex;
  flex-direction: column;
  outline: none;
  isolation: isolate;
}
.covered {
  visibility: hidden;
}
.scrim {
  background: #000000b8;
}
.menu {
  width: min(300px, 85%);
  border-right: 1px solid #383838;
}
@container (min-width: 640px) and (min-height: 500px) {
  .sheet {
    width: 560px;
    height: min(820px, 100% - 48px);
    margin: auto;
    overflow: clip;
    border: 1px solid #383838;
    border-radius: 4px;
  }
  .sheet:has([data-screen='OpenUrl']) {
    max-height: calc(400px * var(--text-scale));
  }
}
.surface {
  width: 100%;
  height: 100%;
  border: 0;
  border-radius: inherit;
}
.pixelated {
  image-rendering: pixelated;
}

/* The dev bar */

.dev-bar {
  max-height: 50%;
  overflow-y: auto;
  border-top: 1px dashed #7c7c7c;
  background: #262626;
  color: #f1f1f1;
  color-scheme: dark;
  accent-color: #4fd6e3;
  font:
    13px AtkinsonHyperlegibleNext-Regular,
    system-ui;
}
.dev-bar :is(button, select) {
  flex: none;
  height: 32px;
  padding: 0 10px;
  border: 1px solid #595959;
  border-radius: 4px;
  background: #333;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.dev-bar button:is(:hover, [aria-expanded='true']) {
  background: #474747;
}
.dev-bar .changed {
  border-color: #f2c14e;
  color: #f2c14e;
}
.dev-bar :is(legend, span) {
  color: #ababab;
}
.dev-bar code {
  color: #f1f1f1;
  user-select: all;
}
.strip,
.samples,
.switches label {
  display: flex;
  align-items: center;
  gap: 6px;
}
.strip {
  padding-right: 8px;
}
.samples {
  flex: 1;
  padding: 6px 24px 6px 12px;
  overflow-x: auto;
  scrollbar-width: thin;
  mask-image: linear-gradient(to left, transparent, #000 24px);
}
.folder {
  width: 150px;
}
.switches,
.switches fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px 16px;
}
.switches {
  column-gap: 40px;
  padding: 0 12px 12px;
}
.switches fieldset {
  align-items: center;
  margin: 0;
  padding: 0;
  border: 0;
}
.switches legend {
  padding: 4px 0;
}
.switches label {
  min-height: 32px;
}
.canned {
  padding: 8px 12px;
  background: #f2c14e;
  color: #000;
}
.canned pre {
  margin: 8px 0 0;
  white-space: pre-wrap;
}
