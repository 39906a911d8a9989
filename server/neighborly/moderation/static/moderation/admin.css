/* Maps the admin site's variables to the app's tokens. */

html:root {
  --font-family-primary: Heebo, system-ui, sans-serif;
  --primary: var(--accent);
  --secondary: var(--accent);
  --body-bg: var(--surface);
  --body-fg: var(--text);
  --body-loud-color: var(--text);
  --body-medium-color: var(--text);
  --body-quiet-color: var(--text-muted);
  --header-color: var(--on-accent);
  --header-branding-color: var(--on-accent);
  --breadcrumbs-bg: var(--accent-soft);
  --breadcrumbs-fg: var(--text-muted);
  --breadcrumbs-link-fg: var(--accent-text);
  --link-fg: var(--accent-text);
  --link-hover-color: var(--text);
  --link-selected-fg: var(--accent-text);
  --hairline-color: var(--border);
  --darkened-bg: var(--background);
  --selected-bg: var(--accent-soft);
  --selected-row: var(--accent-soft);
  --default-button-bg: var(--accent);
  --error-fg: var(--danger);
  --message-success-bg: var(--success-soft);
  --message-warning-bg: var(--warning-soft);
  --message-error-bg: var(--danger-soft);
}

#header #site-name a {
  color: var(--on-accent);
  font-weight: 700;
}

#header .theme-toggle {
  display: none;
}

div.breadcrumbs a,
.readonly a:any-link {
  text-decoration: underline;
}

#changelist-search label {
  display: block;
  margin-bottom: 6px;
}

#changelist table#result_list thead th {
  white-space: normal;
}

#content h1,
#result_list a,
.actionlist a {
  unicode-bidi: plaintext;
  text-align: left;
}

#content h1 {
  color: var(--text);
  font-weight: 700;
}

.user-text {
  width: fit-content;
  max-width: 60ch;
  overflow-wrap: anywhere;
  white-space: pre-line;
  unicode-bidi: plaintext;
}

#result_list .user-text {
  min-width: 20ch;
}

.profile-photo {
  width: 128px;
  border-radius: 20px;
}

.badge {
  padding: 3px 10px;
  border-radius: 999px;
  background: var(--other-soft);
  color: var(--other);
  font-weight: 500;
  white-space: nowrap;
}

.badge-highlighted {
  background: var(--warning-soft);
  color: var(--warning);
}

.confirmation :is(li, p) {
  max-width: 60ch;
  font-size: 1rem;
}

.decision-buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  position: sticky;
  bottom: 0;
  padding-block: 12px;
  background: var(--surface);
}

.decision-buttons > * {
  padding: 12px 20px;
  border: 0;
  border-radius: 999px;
  font: 500 1rem/1.25 var(--font-family-primary);
}

.decision-buttons button {
  background: var(--accent-soft);
  color: var(--accent-text);
  cursor: pointer;
}

.decision-buttons button:hover {
  filter: brightness(0.95);
}

.decision-buttons button:is([value^='remove'], [value^='suspend'], [value^='delete']) {
  background: var(--danger-soft);
  color: var(--danger);
}
