html,
body,
#root {
    height: 100%;
    margin: 0;
    overflow: clip;
    overscroll-behavior: none;
}

/* A mouse drag is a gesture, so it must not select labels. */
#root {
    display: flex;
    user-select: none;
}

/* A phone draws no focus ring around a text field. */
input,
textarea {
    outline: none;
}

/* react-native-safe-area-context measures the padding of an element that it styles with env(). */
body.has-insets > [style*='safe-area-inset'] {
    padding: var(--insets) !important;
}

/* react-native-web has no ellipsizeMode="head". The left-to-right marks keep the host's characters in order. */
[data-testid='addressHost'] {
    direction: rtl;
}

[data-testid='addressHost']::before,
[data-testid='addressHost']::after {
    content: '\200e';
}

/* react-native-web ignores thumbColor while a switch is on. */
div:has(+ input[role='switch']) {
    background-color: #fff !important;
}

.streamed-page {
    position: absolute;
    width: 100%;
    height: 100%;
    object-fit: cover;
    object-position: top left;
    background: #fff;
    outline: none;
    touch-action: none;
}

#system-notice {
    position: fixed;
    inset: 12px 12px auto;
    z-index: 10000;
    padding: 12px 16px;
    border-radius: 8px;
    background: #222;
    color: #fff;
    font: 14px system-ui;
    overflow-wrap: anywhere;
    pointer-events: none;
}
