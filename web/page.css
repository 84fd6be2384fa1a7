@import '@fontsource-variable/inter/wght.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
}

body {
  background: #f1f2f7;
  -webkit-font-smoothing: antialiased;
}

@media (prefers-color-scheme: dark) {
  body {
    background: #040303;
  }
}

#root {
  display: flex;
}

* {
  scrollbar-width: thin;
  scrollbar-color: #8b8d9280 transparent;
}

/* Otherwise the browser takes a sideways swipe for itself, and turns it into Back.
   Each scrolling box starts afresh, so it is set on all of them. */
[data-swipe-page],
[data-swipe-page] :not([data-scrolls-across], [data-scrolls-across] *) {
  touch-action: pan-y pinch-zoom;
}

:focus-visible {
  outline: 2px solid #ff8f00;
  outline-offset: -2px;
}

/* A field's own border shows its focus. */
input:focus-visible,
textarea:focus-visible,
[tabindex='-1']:focus-visible {
  outline: none;
}

/* Safari on a phone zooms the page into any field with smaller type. */
@supports (-webkit-touch-callout: none) {
  input,
  textarea {
    font-size: 16px !important;
  }
}
