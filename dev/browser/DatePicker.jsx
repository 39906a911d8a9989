import { parseISO } from 'date-fns/parseISO';

import { toIsoDate } from '../../src/utils/neededBy';

export function DatePicker({ value, minimumDate, onSelect }) {
  function handleChange({ target }) {
    if (target.value && target.validity.valid) {
      onSelect(parseISO(target.value));
    }
  }

  return (
    <input
      type="date"
      defaultValue={toIsoDate(value)}
      min={toIsoDate(minimumDate)}
      onChange={handleChange}
      className="rounded-field bg-surface-muted p-4 font-heebo text-input text-foreground"
    />
  );
}
