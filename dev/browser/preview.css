/* Makes text inputs behave as they do on a phone: a note grows, and the app draws the focus. */
textarea {
    field-sizing: content;
}

input,
textarea {
    outline: none;
}
