export const POST_STATUS_STYLES = {
  open: { icon: 'megaphone', tone: 'success' },
  in_progress: { icon: 'people', tone: 'accent' },
  done: { icon: 'checkmark-circle', tone: 'success' },
  closed: { icon: 'lock-closed', tone: 'neutral' },
};

export const POST_STATUSES = Object.keys(POST_STATUS_STYLES);
