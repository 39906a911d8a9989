/* The app's typeface and color tokens. */

@font-face {
  font-family: Heebo;
  font-weight: 100 900;
  font-display: swap;
  src: url('fonts/heebo-hebrew.woff2') format('woff2');
  unicode-range: U+0590-05FF, U+200C-2010, U+20AA, U+FB1D-FB4F;
}

@font-face {
  font-family: Heebo;
  font-weight: 100 900;
  font-display: swap;
  src: url('fonts/heebo-latin.woff2') format('woff2');
  unicode-range: U+0000-00FF, U+2000-206F, U+20AC;
}

:root {
  color-scheme: light dark;
  --background: #f1f5fa;
  --surface: #ffffff;
  --border: #e1e8f2;
  --text: #16202e;
  --text-muted: #566376;
  --accent: #2563eb;
  --on-accent: #ffffff;
  --accent-text: #1d4ed8;
  --accent-soft: #e2ecfe;
  --success: #15703a;
  --success-soft: #ddf5e5;
  --warning: #8a4b0a;
  --warning-soft: #fef0d4;
  --danger: #c02626;
  --danger-soft: #fde8e8;
  --handyman: #a04a08;
  --handyman-soft: #feefd9;
  --tech: #6d28d9;
  --tech-soft: #eee8fe;
  --moving: #0b6b85;
  --moving-soft: #daf2f8;
  --advice: #b4175a;
  --advice-soft: #fde6f0;
  --other: #475569;
  --other-soft: #e8ecf3;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0e141e;
    --surface: #1a2331;
    --border: #2a374a;
    --text: #eef2f8;
    --text-muted: #9eabbe;
    --accent: #2f6bee;
    --accent-text: #9dbeff;
    --accent-soft: #1b2f58;
    --success: #74d99a;
    --success-soft: #143323;
    --warning: #f6c56b;
    --warning-soft: #3a2b10;
    --danger: #ff9a9a;
    --danger-soft: #421c1f;
    --handyman: #f8bc72;
    --handyman-soft: #3b2a14;
    --tech: #c5b0ff;
    --tech-soft: #2d2452;
    --moving: #74d4ec;
    --moving-soft: #11333e;
    --advice: #fba3c7;
    --advice-soft: #431b2f;
    --other: #bac5d5;
    --other-soft: #2a3546;
  }
}

.tone-accent {
  color: var(--accent-text);
  background: var(--accent-soft);
}

.tone-success,
.tone-shopping {
  color: var(--success);
  background: var(--success-soft);
}

.tone-handyman {
  color: var(--handyman);
  background: var(--handyman-soft);
}

.tone-tech {
  color: var(--tech);
  background: var(--tech-soft);
}

.tone-moving {
  color: var(--moving);
  background: var(--moving-soft);
}

.tone-advice {
  color: var(--advice);
  background: var(--advice-soft);
}

.tone-other {
  color: var(--other);
  background: var(--other-soft);
}
