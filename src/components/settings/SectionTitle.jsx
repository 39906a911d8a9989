import { AppText } from '../ui/AppText';

export function SectionTitle({ children }) {
  return (
    <AppText role="heading" variant="label" color="muted" className="-mb-1 mt-2 px-1">
      {children}
    </AppText>
  );
}
