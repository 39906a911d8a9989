import { useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { AppText } from '../../src/components/ui/AppText';
import { Button } from '../../src/components/ui/Button';
import { Icon } from '../../src/components/ui/Icon';
import { UserText } from '../../src/components/ui/UserText';
import { SHADOWS } from '../../src/constants/theme';
import { useDevRecords } from './devServer';

/** An edge tab that opens the latest SMS, the latest push and the demo logins. */
export function DevPanel({ services }) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      {isOpen && <DevRecords services={services} />}
      <Pressable
        role="button"
        aria-label="Dev panel"
        aria-expanded={isOpen}
        hitSlop={14}
        onPress={() => setIsOpen(!isOpen)}
        className="absolute end-0 top-1/4 h-14 w-4 items-center justify-center bg-foreground opacity-60"
      >
        <Icon name={isOpen ? 'close' : 'key'} size={12} color="surface" />
      </Pressable>
    </>
  );
}

function DevRecords({ services: { apiUrl, pushService } }) {
  const latestSms = useDevRecords(`${apiUrl}/dev/sms`)?.[0];
  const latestPush = useDevRecords(`${apiUrl}/dev/push?token=${pushService.token}`)?.[0];
  const logins = useDevRecords(`${apiUrl}/dev/logins`);

  return (
    <View
      className="absolute inset-x-6 top-14 max-h-60 rounded-card border border-border bg-surface"
      style={SHADOWS.floating}
    >
      <ScrollView contentContainerClassName="gap-1 p-4">
        {!logins && <AppText color="danger">{`${apiUrl} is unreachable`}</AppText>}
        <AppText variant="label">Latest SMS</AppText>
        <DevText>{latestSms?.text ?? 'None yet'}</DevText>
        {latestSms && <DevText>{`To ${latestSms.to}`}</DevText>}
        {latestPush && (
          <Button
            isCompact
            variant="secondary"
            icon="notifications"
            label={`${latestPush.title}: ${latestPush.body}`}
            onPress={() => pushService.triggerReceive({ ...latestPush.data, wasTapped: true })}
          />
        )}
        <AppText variant="label" className="mt-2">
          Demo logins
        </AppText>
        {logins?.map(({ displayName, phoneE164 }) => (
          <View key={phoneE164} className="flex-row justify-between">
            <DevText>{displayName}</DevText>
            <DevText direction="ltr">{phoneE164}</DevText>
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

function DevText(props) {
  return <UserText selectable variant="small" color="muted" {...props} />;
}
