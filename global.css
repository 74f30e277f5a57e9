@tailwind base;
@tailwind components;
@tailwind utilities;

/* Without this, a sideways drag on a slider takes a browser back a page. */
html,
body {
  overscroll-behavior: none;
}
