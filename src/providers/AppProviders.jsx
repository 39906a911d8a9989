import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { LanguageProvider } from './LanguageProvider';
import { ModalQueueProvider } from './ModalQueueProvider';
import { QueryProvider } from './QueryProvider';
import { ServicesProvider } from './ServicesProvider';
import { SessionProvider } from './SessionProvider';
import { ToastProvider } from './ToastProvider';

export function AppProviders({ services, children }) {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ServicesProvider services={services}>
          <LanguageProvider>
            <QueryProvider>
              <SessionProvider>
                <ToastProvider>
                  <ModalQueueProvider>{children}</ModalQueueProvider>
                </ToastProvider>
              </SessionProvider>
            </QueryProvider>
          </LanguageProvider>
        </ServicesProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
