/* The frame that every page shares. */

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: var(--page-width, 28rem);
  margin-inline: auto;
  padding: 0 16px 24px;
  background: var(--background);
  color: var(--text);
  font-family: Heebo, system-ui, sans-serif;
  line-height: 1.44;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 1.5rem;
  line-height: 1.25;
}

a {
  color: var(--accent-text);
}

:focus-visible {
  outline: 3px solid var(--accent-text);
  outline-offset: 2px;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  padding-block: 14px;
}

header img {
  border-radius: 9px;
}

.wordmark {
  margin-inline-end: auto;
  color: var(--accent-text);
  font-size: 1.25rem;
}

.language-link {
  padding: 12px 16px;
  border-radius: 999px;
  font-size: 0.875rem;
  font-weight: 500;
  text-decoration: none;
}

.card {
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
  box-shadow: 0 1px 3px rgb(22 32 46 / 6%);
}

.muted {
  color: var(--text-muted);
  font-size: 0.875rem;
}

.footnote {
  padding: 14px 16px 0;
  text-align: center;
  text-wrap: balance;
}

footer nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  margin-top: 8px;
}

footer a {
  padding: 13px 7px;
  color: var(--text-muted);
  font-size: 0.8125rem;
  text-underline-offset: 3px;
}

footer a[aria-current] {
  color: var(--text);
  font-weight: 500;
  text-decoration: none;
}
