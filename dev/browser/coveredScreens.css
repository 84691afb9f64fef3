/*
 * A covered screen keeps its layout, as on a phone. Under the navigator's `display: none`, FlashList
 * measures every row as 0 pixels high and mounts the whole list.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
