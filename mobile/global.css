@tailwind base;
@tailwind components;
@tailwind utilities;

/* Makes a multiline field grow with its text in a browser, as it does on a phone. */
textarea {
  field-sizing: content;
}
