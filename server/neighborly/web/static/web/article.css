/* Long-form text of the legal pages. */

body {
  --page-width: 42rem;
}

article {
  padding: clamp(20px, 5vw, 36px);
  line-height: 1.55;
}

article h1 {
  font-size: 1.875rem;
  line-height: 1.2;
}

article h1 + p {
  color: var(--text-muted);
  font-size: 1.125rem;
}

article h2 {
  margin-top: 20px;
  padding-top: 20px;
  border-top: 1px solid var(--border);
  font-size: 1.125rem;
}

article p,
article li {
  margin-top: 8px;
}

article ul,
article ol {
  padding-inline-start: 22px;
}

article li::marker {
  color: var(--accent-text);
  font-weight: 700;
}

article .callout {
  margin-top: 20px;
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--warning-soft);
  color: var(--warning);
  font-weight: 500;
}
