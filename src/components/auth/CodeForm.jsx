import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCodeForm } from '../../hooks/auth/useCodeForm';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatCountdown } from '../../utils/countdown';
import { formatPhoneNumber } from '../../utils/phoneNumbers';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { FormContent } from '../ui/FormContent';
import { IconHeadline } from '../ui/IconHeadline';
import { Spinner } from '../ui/Spinner';
import { CodeInput } from './CodeInput';

/** Takes the options of useCodeForm. */
export function CodeForm(options) {
  const { t } = useTranslation();
  const form = useCodeForm(options);

  return (
    <FormContent>
      {form.status === 'locked' ? (
        <LockoutNotice />
      ) : (
        <CodeEntry form={form} phoneE164={options.phoneE164} />
      )}
      <View className="items-center gap-1">
        <ResendControl form={form} />
        <Button
          variant="text"
          label={t('verification.changeNumber')}
          onPress={() => router.dismissTo('/sign-in')}
        />
      </View>
    </FormContent>
  );
}

function CodeEntry({ form, phoneE164 }) {
  const { t } = useTranslation();

  return (
    <>
      <IconHeadline
        icon="chatbox-ellipses"
        variant="display"
        title={t('verification.title')}
        message={t(`verification.messages.${form.status}`, { phone: formatPhoneNumber(phoneE164) })}
      />
      <CodeInput code={form.code} hasError={form.isRejected} onChange={form.changeCode} />
      <View className="min-h-5 items-center gap-3">
        {form.isVerifying && <Spinner />}
        <ErrorText message={form.errorMessage} />
        {form.canRetry && (
          <Button icon="refresh" label={t('actions.retry')} onPress={form.retryCode} />
        )}
      </View>
    </>
  );
}

function LockoutNotice() {
  const { t } = useTranslation();
  useAnnouncement(t('verification.lockedTitle'));

  return (
    <IconHeadline
      icon="hourglass"
      tone="warning"
      title={t('verification.lockedTitle')}
      message={t('verification.messages.locked')}
    />
  );
}

function ResendControl({ form }) {
  const { t } = useTranslation();
  const isLocked = form.status === 'locked';

  if (form.remainingSeconds > 0) {
    return (
      <AppText
        role="timer"
        variant={isLocked ? 'heading' : 'small'}
        color={isLocked ? 'warning' : 'muted'}
        align="center"
        className="py-3"
      >
        {t('verification.resendIn', { time: formatCountdown(form.remainingSeconds) })}
      </AppText>
    );
  }
  return (
    <Button
      isCompact
      variant="secondary"
      label={t('verification.resend')}
      isLoading={form.isResending}
      onPress={form.resendCode}
    />
  );
}
