/* The colour variables are the app's tokens, which branding.ts sets. */

@font-face {
  font-family: Pretendard;
  font-weight: 400;
  font-display: swap;
  src: url('?asset=Pretendard-Regular.subset.woff2');
}

@font-face {
  font-family: Pretendard;
  font-weight: 700;
  font-display: swap;
  src: url('?asset=Pretendard-Bold.subset.woff2');
}

* {
  box-sizing: border-box;
  margin: 0;
  -webkit-tap-highlight-color: transparent;
}

[hidden],
.error:empty {
  display: none !important;
}

body {
  min-height: 100dvh;
  background: radial-gradient(240px 220px at 50% 120px, var(--glow), transparent) var(--background);
  color: var(--text);
  font:
    15px/22px Pretendard,
    system-ui,
    sans-serif;
  word-break: keep-all;
  overflow-wrap: anywhere;
}

main,
header,
form,
.field {
  display: flex;
  flex-direction: column;
  gap: 8px;
}

main {
  max-width: 430px;
  margin: auto;
  padding: 7vh 20px 20px;
}

header {
  align-items: center;
  padding-bottom: 2.5vh;
  text-align: center;
}

header p {
  text-wrap: balance;
  color: var(--textMuted);
}

h1 {
  margin-top: 12px;
  font-size: 28px;
  line-height: 36px;
  letter-spacing: -0.4px;
  outline: none;
}

#logo-bubble {
  fill: var(--accent);
}

#logo-bars {
  stroke: var(--onAccent);
}

a,
button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 16px;
  border: 0;
  background: none;
  color: var(--accent);
  font: inherit;
  font-size: 14px;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}

a:active,
button:active {
  opacity: 0.7;
}

a:focus-visible,
button:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

nav {
  display: flex;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--surface);
}

nav a {
  flex: 1;
  padding: 0;
  border: 3px solid transparent;
  border-radius: inherit;
  color: var(--textMuted);
}

nav a[aria-current='true'] {
  background: var(--accent) padding-box;
  color: var(--onAccent);
}

form {
  gap: 20px;
  padding-top: 12px;
}

label {
  color: var(--textMuted);
  font-size: 11px;
  font-weight: 700;
  line-height: 16px;
  letter-spacing: 1px;
  text-transform: uppercase;
}

.input-frame {
  display: flex;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.input-frame:focus-within {
  border-color: var(--accent);
}

.input-frame:has([aria-invalid='true']) {
  border-color: var(--danger);
}

/* iOS zooms in on a field whose text is smaller than 16px. */
input {
  flex: 1;
  min-width: 0;
  height: 50px;
  padding: 0 16px;
  border: 0;
  outline: none;
  background: none;
  color: inherit;
  caret-color: var(--accent);
  font: inherit;
  font-size: 16px;
}

input::placeholder {
  color: var(--textMuted);
}

#password-toggle {
  outline-offset: -6px;
  white-space: nowrap;
}

.error {
  color: var(--danger);
  font-size: 13px;
  line-height: 18px;
}

.primary {
  min-height: 52px;
  border-radius: 16px;
  background: var(--accent);
  color: var(--onAccent);
  font-size: 16px;
}

.primary:disabled::before {
  content: '';
  width: 14px;
  height: 14px;
  border: 2px solid;
  border-top-color: transparent;
  border-radius: 50%;
  animation: spin 800ms linear infinite;
}

@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}
