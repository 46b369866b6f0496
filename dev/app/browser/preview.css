/* A native multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* A native clipping view never scrolls; a browser scrolls it to an input that takes focus. */
[aria-modal] [style*='overflow: hidden'] {
  overflow: clip !important;
}
