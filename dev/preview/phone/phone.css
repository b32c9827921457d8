/* The phone page: a full-window app with a phone's safe areas. */

:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
  --inset-side: 0px;
}

/* A small phone has a plain status bar and a home button. */
@media (max-width: 359px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
}

@media (orientation: landscape) {
  :root {
    --inset-top: 0px;
    --inset-bottom: 21px;
    --inset-side: 47px;
  }
}

html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#app {
  display: flex;
  isolation: isolate;
}

/* A page cannot set env(safe-area-inset-*), so override the element that is padded by them. */
[style*='safe-area-inset-top'] {
  padding: var(--inset-top) var(--inset-side) var(--inset-bottom) !important;
}

/* A phone's scroll bars take no width. */
* {
  scrollbar-width: none;
}

/* On a phone, a screen that another one covers keeps its layout. */
#app [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* On a phone, a switch's thumb stays white when it is on. */
#app div:has(+ input[role='switch']) {
  background-color: white !important;
}
