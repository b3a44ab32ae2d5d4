/* Tokens, type and layout. The colors are those of constants/theme.ts. */

@font-face {
  font-family: Inter;
  font-weight: 400 700;
  font-display: swap;
  src: url('../fonts/inter-latin.woff2') format('woff2');
}

:root {
  --primary: #417351;
  --on-primary: #ffffff;
  --background: #f8faf7;
  --surface: #ffffff;
  --text: #111827;
  --secondary-text: #5f6b66;
  --border: #e5ede8;
  --warning: #9a5b00;
  --error: #c22f2f;
  --gutter: 16px;
}

@media (prefers-color-scheme: dark) {
  :root {
    --primary: #6aaf80;
    --on-primary: #0d1b2a;
    --background: #0d1b2a;
    --surface: #152233;
    --text: #eef2f0;
    --secondary-text: #8fa3a0;
    --border: #243547;
    --warning: #fbbf24;
    --error: #f87171;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

html {
  /* Keeps a focused control clear of the action bar. */
  scroll-padding-bottom: 200px;
  -webkit-tap-highlight-color: transparent;
}

body {
  display: flex;
  flex-direction: column;
  max-width: 560px;
  min-height: 100dvh;
  margin: 0 auto;
  background: var(--background);
  color: var(--text);
  font-family: Inter, system-ui, sans-serif;
  font-size: 0.875rem;
  line-height: 1.4;
  overflow-wrap: anywhere;
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
  padding: 0 var(--gutter);
}

h1 {
  font-size: clamp(1rem, 6.5vw, 1.375rem);
  line-height: 1.25;
  letter-spacing: -0.02em;
}

h2 {
  font-size: 1.125rem;
  letter-spacing: -0.01em;
}

h2:focus {
  outline: none;
}

strong {
  font-size: 0.9375rem;
  font-weight: 600;
}

.secondary,
.caption,
.group-label {
  color: var(--secondary-text);
}

.caption {
  font-size: 0.75rem;
  font-weight: 500;
}

.group-label {
  margin: 4px 0 -4px;
  font-size: 0.6875rem;
  letter-spacing: 0.055em;
  text-transform: uppercase;
}

.stack,
.flow {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.flow {
  flex: 1;
}

.page {
  padding-bottom: 32px;
}

.centered {
  margin: auto 0;
  padding-bottom: 96px;
}

.icon {
  flex: none;
  width: 18px;
  height: 18px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.with-icon {
  display: flex;
  align-items: center;
  gap: 6px;
}

@media (min-width: 600px) {
  body {
    min-height: 0;
    padding: 32px 0;
  }
}
