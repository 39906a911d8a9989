import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export function DatePicker({ value, minimumDate, onSelect }) {
  function handleChange({ target }) {
    if (target.value && target.validity.valid) {
      onSelect(parseISO(target.value));
    }
  }

  return (
    <input
      type="date"
      defaultValue={format(value, 'yyyy-MM-dd')}
      min={format(minimumDate, 'yyyy-MM-dd')}
      onChange={handleChange}
      className="rounded-field bg-surface-muted p-4 font-heebo text-input text-foreground"
    />
  );
}
