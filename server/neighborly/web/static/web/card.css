/* The illustrated card of the post preview and the notice pages. */

.hero {
  display: grid;
  place-items: center;
  height: min(190px, 24vh);
  min-height: 128px;
}

.hero-tile {
  display: grid;
  padding: 24px;
  border-radius: 28px;
  background: var(--surface);
  font-size: 48px;
}

.icon {
  width: 1em;
  height: 1em;
  fill: currentcolor;
}

.card-body {
  display: grid;
  gap: 12px;
  padding: 20px;
}

.notice {
  padding-block: 24px;
  text-align: center;
  text-wrap: balance;
}

.notice p {
  color: var(--text-muted);
}

strong {
  color: var(--text);
  font-weight: 500;
}

.details {
  display: grid;
  gap: 12px;
  padding: 0;
  list-style: none;
}

.details li {
  display: flex;
  align-items: center;
  gap: 12px;
}

.details strong {
  display: block;
  font-size: 1rem;
}

.detail-icon {
  display: grid;
  padding: 10px;
  border-radius: 50%;
  font-size: 20px;
}

.status-banner {
  padding: 12px 16px;
  border-radius: 16px;
  font-weight: 500;
}

.button {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 52px;
  margin-top: 8px;
  padding: 12px 20px;
  border: 0;
  border-radius: 999px;
  background: var(--accent);
  color: var(--on-accent);
  font: inherit;
  font-weight: 500;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:hover,
.button:active,
.language-link:active {
  filter: brightness(0.9);
}
