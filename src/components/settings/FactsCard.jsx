import { useTranslation } from 'react-i18next';

import { Card } from '../ui/Card';
import { InfoRow } from '../ui/InfoRow';

/** `facts` is `[{name, icon, tone}]`. Each name has a title and a description under `keyPrefix`. */
export function FactsCard({ facts, keyPrefix }) {
  const { t } = useTranslation();

  return (
    <Card className="gap-4">
      {facts.map(({ name, icon, tone }) => (
        <InfoRow
          key={name}
          icon={icon}
          tone={tone}
          title={t(`${keyPrefix}.${name}.title`)}
          description={t(`${keyPrefix}.${name}.description`)}
        />
      ))}
    </Card>
  );
}
