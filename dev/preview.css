html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

/* The app draws its own focus state, and a phone's multiline input grows with its text. */
input,
textarea {
  outline: none;
}

textarea {
  field-sizing: content;
}

/* A desktop window shows the app at phone width. */
@media (min-width: 900px) {
  #root {
    width: 390px;
    margin: auto;
    outline: 1px solid #7c8ba1;
  }
}
