/* Makes text inputs behave as they do on a phone: a note grows, and the app draws the focus. */
textarea {
    field-sizing: content;
}

input,
textarea {
    outline: none;
}

/* A drag on a photo is a swipe, not the start of drag and drop. */
img {
    pointer-events: none;
}

/* A covered screen keeps its layout, so its lists and scroll offsets do not collapse. */
[aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    visibility: hidden;
}
