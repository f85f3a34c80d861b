/* The preview keeps a phone's width. */
body {
  background: black;
}

#root {
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
}

/* On a phone, a multiline input grows with its text and Hangul wraps between words. */
textarea {
  field-sizing: content;
}

#root * {
  word-break: keep-all;
}
