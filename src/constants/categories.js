export const CATEGORY_STYLES = {
  handyman: { icon: 'hammer', tone: 'orange' },
  tech: { icon: 'desktop', tone: 'violet' },
  shopping: { icon: 'basket', tone: 'success' },
  moving: { icon: 'cube', tone: 'teal' },
  advice: { icon: 'bulb', tone: 'pink' },
  other: { icon: 'sparkles', tone: 'neutral' },
};

export const CATEGORIES = Object.keys(CATEGORY_STYLES);
