@tailwind base;
@tailwind components;
@tailwind utilities;

/* Without this, a sideways drag on a slider takes a browser back a page. */
html,
body {
  overscroll-behavior: none;
}

/*
 * A covered screen keeps its layout, as it does on a phone. Under React Navigation's display: none,
 * FlashList would measure every row as 0 px and mount all of them. With [style] last in the
 * selector, Chromium would serialize every element's inline style to match it. A preloaded screen
 * comes last in the DOM, and needs the z-index to let touches through.
 */
[style*='display: none'][aria-hidden='true'] {
  display: flex !important;
  content-visibility: hidden;
  z-index: -1;
}
