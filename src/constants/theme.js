export const BRAND_GRADIENT = ['#4C8DFF', '#1F4FE0'];

export const PAGE_MARGIN = 16;
export const TRANSITION_DURATION_MS = 220;

// iOS scales fonts up to 357%. Titles stop earlier, so that they leave room for the screen's task.
export const MAX_FONT_SCALE = 2;
export const MAX_TITLE_FONT_SCALE = 1.5;

export const SHADOWS = {
  card: { boxShadow: '0 1px 3px rgba(22, 32, 46, 0.06)' },
  floating: { boxShadow: '0 6px 20px rgba(22, 32, 46, 0.16)' },
  brand: { boxShadow: '0 12px 28px rgba(37, 99, 235, 0.35)' },
};
