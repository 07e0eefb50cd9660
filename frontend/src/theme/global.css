@tailwind base;
@tailwind components;
@tailwind utilities;

/*
 * A covered screen keeps its layout, as on a phone. Under the navigator's `display: none` its rows
 * have no height, and FlashList keeps drawing more of them to fill its window.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
