/*
 * The stack hides a covered screen with `display: none`. A list there would find its rows to be 0 px
 * high, and so mount them all, load every page and lose its place. This hides it at its own size.
 */
div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
